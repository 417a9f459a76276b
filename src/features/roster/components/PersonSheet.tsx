import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Badge,
  Banner,
  QueryView,
  Row,
  SkeletonList,
  Timeline,
  type SheetAction,
} from '@/components';
import { ContactButtonRow } from '@/features/contacts/ContactButtonRow';
import { formatTimeRange, joinDetails } from '@/formatting';
import { useListShiftClockEventsQuery } from '@/services/api/generated';

import { buildTimelineEntry } from '../clockEventText';
import type { BookedItem } from '../rosterRules';
import { getStatusBadge, type RosterClock } from '../rosterText';

interface PersonSheetProps {
  person: BookedItem;
  clock: RosterClock;
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** A person's contact buttons, clock events and actions. It is open while mounted. */
export function PersonSheet({
  person,
  clock,
  actions,
  onClose,
}: PersonSheetProps) {
  const { t } = useTranslation('roster');
  const { shiftId, userId, name, phone } = person;
  const hasHistory =
    (person.clockInAt !== null && !person.isSavedOnPhone) ||
    person.rejectedAttemptCount > 0;
  const historyQuery = useListShiftClockEventsQuery(
    { shiftId },
    { skip: !hasHistory },
  );

  return (
    <ActionSheet
      isOpen
      title={name}
      message={joinDetails(
        person.role,
        formatTimeRange(person.start, person.end, clock.timeZone),
      )}
      actions={actions}
      onClose={onClose}
    >
      <Row>
        <Badge {...getStatusBadge(person, clock.nowMs)} />
      </Row>
      <ContactButtonRow
        userId={userId}
        name={name}
        phone={phone}
        onOpenChat={onClose}
      />
      {person.isSavedOnPhone && (
        <Banner
          tone="violet"
          icon="smartphone"
          message={t('person.savedOnPhone')}
        />
      )}
      {person.isTrackingUnavailable && person.clockOutAt === null && (
        <Banner
          tone="warning"
          icon="slash"
          title={t('row.trackingUnavailable')}
          message={t('person.trackingUnavailable')}
        />
      )}
      {hasHistory && (
        <QueryView
          query={historyQuery}
          skeleton={<SkeletonList count={1} />}
          isCompact
        >
          {({ items }) => (
            <Timeline
              entries={items
                .filter((clockEvent) => clockEvent.userId === userId)
                .map(buildTimelineEntry)}
            />
          )}
        </QueryView>
      )}
    </ActionSheet>
  );
}
