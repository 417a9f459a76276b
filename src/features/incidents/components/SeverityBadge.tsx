import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';

import { SEVERITY_STYLES, type Severity } from '../severity';

export function SeverityBadge({ severity }: { severity: Severity }) {
  const { t } = useTranslation('incidents');
  return (
    <Badge
      label={t(`severity.${severity}.badge`)}
      {...SEVERITY_STYLES[severity]}
    />
  );
}
