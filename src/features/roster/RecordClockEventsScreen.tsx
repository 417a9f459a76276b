import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  getVisibleData,
  Screen,
  SearchField,
  StackHeader,
  useNoMatchesState,
  type EmptyStateProps,
} from '@/components';
import { useNow } from '@/hooks/useNow';
import { useSearchText } from '@/hooks/useSearchText';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { useGetEventQuery } from '@/services/api/generated';

import { RecordSheet } from './components/RecordSheet';
import { SelectionList } from './components/SelectionList';
import { describePeople } from './hooks/useRecordClockEvents';
import { useRoster } from './hooks/useRoster';
import { useSelection } from './hooks/useSelection';
import { matchesSearch } from './rosterEntries';
import { canRecord, isBooked, type BookedItem } from './rosterRules';
import { describeShift } from './rosterText';

const getShiftId = ({ shiftId }: BookedItem) => shiftId;

/** A manager clocks several people in or out at once. */
export function RecordClockEventsScreen({
  route,
  navigation,
}: ScreenProps<'RecordClockEvents'>) {
  const { t } = useTranslation('roster');
  const { eventId, type } = route.params;
  const nowMs = useNow();
  const agencyTimeZone = useCurrentUser().timeZone;
  const event = getVisibleData(useGetEventQuery({ eventId }));
  const timeZone = event?.venue.timeZone ?? agencyTimeZone;
  const { query, roster } = useRoster(eventId);
  const { q, fieldProps } = useSearchText();
  const noMatchesState = useNoMatchesState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const people = roster?.items
    .filter(isBooked)
    .filter((item) => canRecord(item, type, nowMs));
  const hasPeople = Boolean(people?.length);
  const selection = useSelection(people ?? [], getShiftId);
  const { selectedItems } = selection;

  const nobodyState: EmptyStateProps = {
    icon: 'users',
    title: t(`record.${type}.emptyTitle`),
    message: t(`record.${type}.emptyMessage`),
  };
  const footer = (
    <Button
      label={
        selectedItems.length > 0
          ? t(`record.${type}.title`, { who: describePeople(selectedItems) })
          : t(`record.${type}.action`)
      }
      isDisabled={selectedItems.length === 0}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t(`record.${type}.screenTitle`)}
          subtitle={event?.name}
        />
      }
      toolbar={
        hasPeople && (
          <SearchField placeholder={t('list.search')} {...fieldProps} />
        )
      }
      footer={hasPeople && footer}
    >
      <SelectionList
        query={query}
        items={people?.filter((person) => matchesSearch(person, q))}
        getKey={getShiftId}
        selection={selection}
        describeItem={(person) => ({
          name: person.name,
          detail: describeShift(person, { nowMs, timeZone }),
        })}
        empty={hasPeople ? noMatchesState : nobodyState}
      />
      {isSheetOpen && (
        <RecordSheet
          type={type}
          people={selectedItems}
          timeZone={timeZone}
          onRecorded={() => {
            setIsSheetOpen(false);
            navigation.goBack();
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
