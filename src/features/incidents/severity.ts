import type { IconName } from '@/components';
import type { Incident } from '@/services/api/generated';
import type { Tone } from '@/theme';

export type Severity = Incident['severity'];

export const SEVERITIES: readonly Severity[] = ['low', 'medium', 'high'];

export const SEVERITY_STYLES: Record<Severity, { tone: Tone; icon: IconName }> =
  {
    low: { tone: 'primary', icon: 'info' },
    medium: { tone: 'warning', icon: 'alert-triangle' },
    high: { tone: 'danger', icon: 'alert-octagon' },
  };
