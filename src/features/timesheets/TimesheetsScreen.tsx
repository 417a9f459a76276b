import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  FilterChips,
  List,
  Screen,
  TabHeader,
  type ListSection,
} from '@/components';
import { formatHours, formatWeek, getWeekStart, toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import {
  api,
  type ListTimesheetsApiArg,
  type Timesheet,
} from '@/services/api/generated';

import { SummaryTiles } from './components/SummaryTiles';
import { TimesheetCard } from './components/TimesheetCard';
import type { TimesheetFilter } from './routes';
import { sumHours } from './workedTime';

const FILTERS: TimesheetFilter[] = ['all', 'toSubmit', 'submitted', 'approved'];
const FILTER_ARGS: Record<TimesheetFilter, ListTimesheetsApiArg> = {
  all: {},
  toSubmit: { toSubmit: true },
  submitted: { status: 'submitted' },
  approved: { status: 'approved' },
};

/** Maps the start of each week to its hours. The last week is left out while it may continue on the next page. */
function sumHoursByWeek(
  timesheets: Timesheet[],
  hasMore: boolean,
): Map<string, number> {
  const hoursByWeek = new Map<string, number>();
  for (const { workDate, hours, isNoShow } of timesheets) {
    const weekStart = getWeekStart(workDate);
    hoursByWeek.set(
      weekStart,
      sumHours([hoursByWeek.get(weekStart) ?? 0, isNoShow ? 0 : hours]),
    );
  }
  const lastTimesheet = timesheets.at(-1);
  if (hasMore && lastTimesheet)
    hoursByWeek.delete(getWeekStart(lastTimesheet.workDate));
  return hoursByWeek;
}

export function TimesheetsScreen() {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation<ScreenProps<'Timesheets'>['navigation']>();
  const filter =
    useRoute<ScreenProps<'Timesheets'>['route']>().params?.filter ?? 'all';
  const today = toIsoDate(useNow());
  const refreshAll = useRefreshAll();
  const timesheets = usePagedList(api.endpoints.listTimesheets, {
    userId: useCurrentUser().id,
    ...FILTER_ARGS[filter],
  });
  const hoursByWeek = sumHoursByWeek(timesheets.items, timesheets.hasMore);

  const getSection = ({ workDate }: Timesheet): ListSection => {
    const weekStart = getWeekStart(workDate);
    const hours = hoursByWeek.get(weekStart);
    return {
      id: weekStart,
      title: formatWeek(workDate, today),
      detail: hours === undefined ? undefined : formatHours(hours),
    };
  };

  return (
    <Screen
      layout="fill"
      header={<TabHeader title={t('title')} />}
      toolbar={
        <FilterChips
          options={FILTERS.map((value) => ({
            value,
            label: t(`filters.${value}`),
          }))}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
      }
    >
      <List
        variant="cards"
        query={{ ...timesheets, refresh: refreshAll }}
        items={timesheets.items}
        header={<SummaryTiles />}
        getKey={({ id }) => id}
        getSection={getSection}
        renderItem={(timesheet) => <TimesheetCard timesheet={timesheet} />}
        empty={{
          icon: filter === 'toSubmit' ? 'check-circle' : 'clock',
          title: t(`empty.${filter}.title`),
          message: t(`empty.${filter}.message`),
        }}
      />
    </Screen>
  );
}
