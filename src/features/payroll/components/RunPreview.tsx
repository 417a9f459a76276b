import { useTranslation } from 'react-i18next';

import {
  Banner,
  IconText,
  ListGroup,
  ListRow,
  ProgressBar,
  Section,
} from '@/components';
import { formatHours, formatNumber, joinDetails } from '@/formatting';
import type { PayRunPreview } from '@/services/api/generated';

import {
  countUnresolvedShifts,
  STATE_APPEARANCES,
  type BookedShiftState,
} from '../bookedShiftStates';
import { TotalCard } from './TotalCard';

const NOTE_COUNT_KEYS = [
  'earlierCount',
  'adjustmentCount',
  'deferredAdjustmentCount',
] as const;

interface RunPreviewProps {
  preview: PayRunPreview;
  onOpenState: (state: BookedShiftState) => void;
}

function BookedShifts({ preview, onOpenState }: RunPreviewProps) {
  const { t } = useTranslation('payroll');
  const { bookedCount, states } = preview;
  const title = t('preview.booked', { count: bookedCount });
  return (
    <Section title={title}>
      <ProgressBar
        label={title}
        total={bookedCount}
        segments={states.map(({ state, count }) => ({
          value: count,
          tone: STATE_APPEARANCES[state].tone,
        }))}
      />
      <ListGroup>
        {states.map(({ state, count }) => (
          <ListRow
            key={state}
            icon={STATE_APPEARANCES[state].icon}
            tone={count > 0 ? STATE_APPEARANCES[state].tone : 'neutral'}
            title={t(`states.${state}.title`)}
            value={formatNumber(count)}
            onPress={() => onOpenState(state)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function RunPreview({ preview, onOpenState }: RunPreviewProps) {
  const { t } = useTranslation('payroll');
  const unresolvedCount = countUnresolvedShifts(preview);
  return (
    <>
      <TotalCard
        label={t('preview.total')}
        amountCents={preview.grossCents}
        currency={preview.currency}
        detail={
          preview.lineCount === 0
            ? t('preview.nothingToPay')
            : joinDetails(
                t('people', { count: preview.staffCount }),
                formatHours(preview.hours),
              )
        }
      >
        {NOTE_COUNT_KEYS.filter((key) => preview[key] > 0).map((key) => (
          <IconText key={key} icon="info" variant="detail" color="secondary">
            {t(`preview.${key}`, { count: preview[key] })}
          </IconText>
        ))}
      </TotalCard>
      {unresolvedCount > 0 && (
        <Banner
          tone="warning"
          title={t('preview.unresolved', { count: unresolvedCount })}
          message={t('preview.unresolvedMessage')}
        />
      )}
      <BookedShifts preview={preview} onOpenState={onOpenState} />
    </>
  );
}
