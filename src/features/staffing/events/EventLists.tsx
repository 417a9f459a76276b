import { useTranslation } from 'react-i18next';

import {
  List,
  useNoMatchesState,
  WeekStrip,
  type EmptyStateProps,
} from '@/components';
import {
  addDays,
  DAYS_PER_WEEK,
  formatDate,
  formatRelativeDate,
  formatWeek,
  getWeekStart,
  MINUTE_MS,
  toIsoDate,
  toZonedMoment,
  type IsoDate,
} from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import { MAX_PAGE_SIZE, useWholeList } from '@/hooks/useWholeList';
import { api, type Event } from '@/services/api/generated';

import { EventCard } from '../components/EventCard';

interface EventListProps {
  today: IsoDate;
  emptyAction?: EmptyStateProps['action'];
}

const getStartDate = (event: Event) =>
  toIsoDate(event.start, event.venue.timeZone);
const getEndDate = (event: Event) => toIsoDate(event.end, event.venue.timeZone);

const cardListProps = {
  variant: 'cards',
  getKey: (event: Event) => event.id,
  renderItem: (event: Event) => <EventCard event={event} />,
} as const;

export function PeriodEventList({
  period,
  q,
  today,
  emptyAction,
}: EventListProps & { period: 'upcoming' | 'past'; q?: string }) {
  const { t } = useTranslation('staffing');
  const events = usePagedList(api.endpoints.listEvents, { period, q });
  const nowMs = useNow(MINUTE_MS);
  const noMatches = useNoMatchesState();
  const empty: EmptyStateProps = {
    icon: period === 'past' ? 'clock' : 'calendar',
    title: t(`events.empty.${period}.title`),
    message: t(`events.empty.${period}.message`),
    action: emptyAction,
  };
  const getWeekSection = (event: Event) => {
    const isRunning = period === 'upcoming' && Date.parse(event.start) <= nowMs;
    return {
      title: formatWeek(isRunning ? today : getStartDate(event), today),
    };
  };
  return (
    <List
      {...cardListProps}
      query={events}
      items={events.items}
      getSection={getWeekSection}
      empty={q ? noMatches : empty}
    />
  );
}

interface WeekEventListProps extends EventListProps {
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** Lists the week's events from the selected day on, with each day's total. */
export function WeekEventList({
  today,
  selectedDate,
  onSelectDate,
  emptyAction,
}: WeekEventListProps) {
  const { t } = useTranslation('staffing');
  const nowMs = useNow(MINUTE_MS);
  const weekStart = getWeekStart(selectedDate);
  const events = useWholeList(
    usePagedList(api.endpoints.listEvents, {
      from: toZonedMoment(weekStart).toISOString(),
      to: toZonedMoment(addDays(weekStart, DAYS_PER_WEEK)).toISOString(),
      limit: MAX_PAGE_SIZE,
    }),
  );
  const activeEvents = events.items.filter(({ cancelledAt }) => !cancelledAt);

  const getDaySection = (event: Event) => {
    const date = getStartDate(event);
    const dayEvents = activeEvents.filter(
      (other) => getStartDate(other) === date,
    );
    const total = dayEvents.reduce((sum, { slotCount }) => sum + slotCount, 0);
    const filled = dayEvents.reduce(
      (sum, { filledCount }) => sum + filledCount,
      0,
    );
    // "Today" is ambiguous while the venue and the phone have different dates.
    const isSameToday = toIsoDate(nowMs, event.venue.timeZone) === today;
    return {
      title: isSameToday ? formatRelativeDate(date, today) : formatDate(date),
      detail: total > 0 ? t('lines.filled', { filled, total }) : undefined,
    };
  };

  return (
    <List
      {...cardListProps}
      query={events}
      items={events.items.filter((event) => getEndDate(event) >= selectedDate)}
      getSection={getDaySection}
      header={
        <WeekStrip
          selectedDate={selectedDate}
          today={today}
          markedDates={activeEvents.map(getStartDate)}
          onSelectDate={onSelectDate}
        />
      }
      empty={{
        icon: 'calendar',
        title: t('events.empty.week.title'),
        message: t('events.empty.week.message', {
          date: formatDate(selectedDate),
        }),
        action: emptyAction,
      }}
    />
  );
}
