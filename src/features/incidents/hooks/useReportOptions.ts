import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import type { SelectOption } from '@/components';
import { compareNames, formatDateTime, joinDetails } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import {
  useGetEventQuery,
  useGetRosterQuery,
  useListEventsQuery,
} from '@/services/api/generated';

const PAST_EVENT_COUNT = 50;
const UPCOMING_EVENT_COUNT = 50;

function removeDuplicates(options: SelectOption[]): SelectOption[] {
  return [...new Map(options.map((each) => [each.value, each])).values()];
}

/** The events to report on (live, then recent, then upcoming), and the people on the chosen one. */
export function useReportOptions(eventId: string) {
  const { t } = useTranslation('incidents');
  const nowMs = useNow();
  const past = useListEventsQuery({ period: 'past', limit: PAST_EVENT_COUNT });
  const upcoming = useListEventsQuery({
    period: 'upcoming',
    limit: UPCOMING_EVENT_COUNT,
  });
  const eventArgs = eventId ? { eventId } : skipToken;
  const chosenEvent = useGetEventQuery(eventArgs).currentData;
  const roster = useGetRosterQuery(eventArgs);

  const upcomingEvents = upcoming.data?.items ?? [];
  const eventOptions = [
    ...upcomingEvents.filter(({ start }) => Date.parse(start) <= nowMs),
    ...(past.data?.items ?? []),
    ...upcomingEvents,
    ...(chosenEvent ? [chosenEvent] : []),
  ].map(({ id, name, start, venue }) => ({
    value: id,
    label: name,
    description: joinDetails(formatDateTime(start, venue.timeZone), venue.name),
  }));

  const staffOptions = (roster.currentData?.items ?? []).flatMap(
    ({ userId, name, role }) =>
      userId && name ? { value: userId, label: name, description: role } : [],
  );
  const managerOptions = (chosenEvent?.managers ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
    description: t('form.manager'),
  }));

  const failedQueries = [past, upcoming, roster].filter(
    (query) => query.isError && !query.currentData,
  );

  return {
    eventOptions: removeDuplicates(eventOptions),
    personOptions: removeDuplicates([...staffOptions, ...managerOptions]).sort(
      (first, second) => compareNames(first.label, second.label),
    ),
    hasFailed: failedQueries.length > 0,
    retry: () => failedQueries.forEach((query) => query.refetch()),
  };
}
