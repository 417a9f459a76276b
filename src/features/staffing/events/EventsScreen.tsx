import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  TabHeader,
} from '@/components';
import { MINUTE_MS, toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useSearchText } from '@/hooks/useSearchText';
import { useHasPermission } from '@/hooks/useSession';

import { PeriodEventList, WeekEventList } from './EventLists';

const VIEWS = ['upcoming', 'week', 'past'] as const;

export function EventsScreen() {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const canCreate = useHasPermission('events.manage');
  const today = toIsoDate(useNow(MINUTE_MS));
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const [selectedDate, setSelectedDate] = useState(today);
  const search = useSearchText();

  const createAction = canCreate
    ? {
        label: t('events.new'),
        requiresConnection: true,
        onPress: () =>
          navigation.navigate('EventForm', {
            date: view === 'week' ? selectedDate : undefined,
          }),
      }
    : undefined;

  return (
    <Screen
      layout="fill"
      header={
        <TabHeader
          title={t('events.title')}
          actions={
            createAction && (
              <IconButton icon="plus" variant="filled" {...createAction} />
            )
          }
        />
      }
      toolbar={
        <>
          <SegmentedControl
            value={view}
            onChange={setView}
            options={VIEWS.map((value) => ({
              value,
              label: t(`events.views.${value}`),
            }))}
          />
          {view !== 'week' && (
            <SearchField
              placeholder={t('events.search')}
              {...search.fieldProps}
            />
          )}
        </>
      }
    >
      {view === 'week' ? (
        <WeekEventList
          today={today}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
          emptyAction={createAction}
        />
      ) : (
        <PeriodEventList
          key={view}
          period={view}
          q={search.q}
          today={today}
          emptyAction={view === 'upcoming' ? createAction : undefined}
        />
      )}
    </Screen>
  );
}
