import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import type { Tone } from '@/theme';

import type { ShiftPhase } from '../shiftRules';

export const PHASE_TONES: Record<ShiftPhase, Tone> = {
  open: 'violet',
  unconfirmed: 'warning',
  confirmed: 'success',
  onTheWay: 'primary',
  onShift: 'success',
  waiting: 'warning',
  completed: 'primary',
  missed: 'danger',
  noShow: 'danger',
  cancelled: 'neutral',
};

export function ShiftBadge({ phase }: { phase: ShiftPhase }) {
  const { t } = useTranslation('scheduling');
  return <Badge label={t(`phases.${phase}`)} tone={PHASE_TONES[phase]} />;
}
