import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, SegmentedControl, TabHeader } from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api/generated';

import { ShiftList } from './components/ShiftList';
import { UpcomingShiftList } from './components/UpcomingShiftList';
import type { SchedulePeriod } from './routes';

export function ScheduleScreen() {
  const { t } = useTranslation('scheduling');
  const navigation = useNavigation<ScreenProps<'Schedule'>['navigation']>();
  const period =
    useRoute<ScreenProps<'Schedule'>['route']>().params?.period ?? 'upcoming';
  const openShifts = usePagedList(api.endpoints.listShifts, {
    period: 'open',
    grouped: true,
  });
  const pastShifts = usePagedList(
    api.endpoints.listShifts,
    { period: 'past' },
    { skip: period !== 'past' },
  );

  const showPeriod = (nextPeriod: SchedulePeriod) =>
    navigation.setParams({ period: nextPeriod });
  // The count is unknown while there are more pages.
  const openCount = openShifts.hasMore ? 0 : openShifts.items.length;

  return (
    <Screen
      layout="fill"
      header={
        <TabHeader
          title={t('title')}
          actions={
            <IconButton
              icon="calendar"
              label={t('availability.title')}
              onPress={() => navigation.navigate('Availability')}
            />
          }
        />
      }
      toolbar={
        <SegmentedControl
          value={period}
          onChange={showPeriod}
          options={[
            { value: 'upcoming', label: t('periods.upcoming') },
            {
              value: 'open',
              label:
                openCount > 0
                  ? t('periods.openWithCount', { count: openCount })
                  : t('periods.open'),
            },
            { value: 'past', label: t('periods.past') },
          ]}
        />
      }
    >
      {period === 'upcoming' && (
        <UpcomingShiftList onShowOpenShifts={() => showPeriod('open')} />
      )}
      {period === 'open' && (
        <ShiftList
          query={openShifts}
          shifts={openShifts.items}
          empty={{
            icon: 'search',
            title: t('empty.open.title'),
            message: t('empty.open.message'),
          }}
        />
      )}
      {period === 'past' && (
        <ShiftList
          query={pastShifts}
          shifts={pastShifts.items}
          totalledShifts={pastShifts.items}
          empty={{
            icon: 'clock',
            title: t('empty.past.title'),
            message: t('empty.past.message'),
          }}
        />
      )}
    </Screen>
  );
}
