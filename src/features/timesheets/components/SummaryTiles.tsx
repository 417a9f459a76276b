import { useTranslation } from 'react-i18next';

import { Row, Skeleton, StatTile } from '@/components';
import { formatHours } from '@/formatting';
import { useGetTimesheetSummaryQuery } from '@/services/api/generated';
import { radius } from '@/theme';

const TILE_HEIGHT = 58;

export function SummaryTiles() {
  const { t } = useTranslation('timesheets');
  const { data: summary, isLoading } = useGetTimesheetSummaryQuery();
  if (isLoading) return <Skeleton height={TILE_HEIGHT} radius={radius.md} />;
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
