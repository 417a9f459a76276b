import { useTranslation } from 'react-i18next';

import { Banner, List, Screen, StackHeader } from '@/components';
import { formatDate, formatDateRange } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api/generated';

import { STATE_APPEARANCES } from './bookedShiftStates';
import { BookedShiftRow } from './components/BookedShiftRow';

export function PayRunShiftsScreen({ route }: ScreenProps<'PayRunShifts'>) {
  const { t } = useTranslation('payroll');
  const { from, to, state } = route.params;
  const shifts = usePagedList(
    api.endpoints.listPayRunPreviewShifts,
    route.params,
  );
  const nowMs = useNow();
  const { icon } = STATE_APPEARANCES[state];
  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t(`states.${state}.title`)}
          subtitle={formatDateRange(from, to)}
        />
      }
    >
      <List
        query={shifts}
        items={shifts.items}
        header={
          shifts.items.length > 0 && (
            <Banner message={t(`states.${state}.description`)} />
          )
        }
        getKey={(shift) => `${shift.shiftId}-${shift.userId}`}
        getSection={(shift) => ({
          id: `${shift.eventId}-${shift.workDate}`,
          title: shift.eventName,
          detail: formatDate(shift.workDate),
        })}
        renderItem={(shift) => <BookedShiftRow shift={shift} nowMs={nowMs} />}
        empty={{
          icon,
          title: t('shifts.emptyTitle'),
          message: t('shifts.emptyMessage'),
        }}
      />
    </Screen>
  );
}
