import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '@/components';
import { formatHours } from '@/formatting';
import { useGetTimesheetSummaryQuery } from '@/services/api/generated';

export function SummaryTiles() {
  const { t } = useTranslation('timesheets');
  const { data: summary } = useGetTimesheetSummaryQuery();
  if (!summary) return null;
  return (
    <Row gap="sm">
      <StatTile
        tone="warning"
        value={formatHours(summary.toSubmitHours)}
        label={t('summary.toSubmit')}
      />
      <StatTile
        tone="primary"
        value={formatHours(summary.submittedHours)}
        label={t('summary.submitted')}
      />
      <StatTile
        tone="success"
        value={formatHours(summary.unpaidHours)}
        label={t('summary.unpaid')}
      />
    </Row>
  );
}
