import { StyleSheet, View } from 'react-native';

import { getVisibleData, QueryView, type QueryState } from '@/components';
import type { Event } from '@/services/api/generated';
import { spacing } from '@/theme';

import { useRoster } from '../hooks/useRoster';
import { RosterList } from './RosterList';
import { RosterSkeleton } from './RosterSkeleton';

interface RosterTabProps {
  eventId: string;
  eventQuery: QueryState<Event>;
}

/** Requests the roster without waiting for the event, whose time zone the list needs. */
export function RosterTab({ eventId, eventQuery }: RosterTabProps) {
  const result = useRoster(eventId);
  return (
    <View style={[styles.tab, !getVisibleData(eventQuery) && styles.padded]}>
      <QueryView query={eventQuery} skeleton={<RosterSkeleton />}>
        {(event) => <RosterList event={event} {...result} />}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  padded: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
