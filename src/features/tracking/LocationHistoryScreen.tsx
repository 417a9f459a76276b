import { useTranslation } from 'react-i18next';

import { Banner, List, ListRow, Screen, StackHeader } from '@/components';
import { formatDate, joinDetails, toIsoDate } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api/generated';

export function LocationHistoryScreen({
  navigation,
}: ScreenProps<'LocationHistory'>) {
  const { t } = useTranslation('tracking');
  const history = usePagedList(api.endpoints.listTravelHistory, {});

  return (
    <Screen layout="fill" header={<StackHeader title={t('history.title')} />}>
      <List
        query={history}
        items={history.items}
        getKey={({ shiftId }) => shiftId}
        header={
          <Banner
            icon="shield"
            title={t('history.privacyTitle')}
            message={t('history.privacyMessage')}
          />
        }
        getSection={({ start, timeZone }) => ({
          title: formatDate(toIsoDate(start, timeZone), 'month'),
        })}
        renderItem={(trip) => (
          <ListRow
            icon="map-pin"
            tone="primary"
            title={trip.eventName}
            subtitle={joinDetails(
              formatDate(toIsoDate(trip.start, trip.timeZone)),
              t('history.pointCount', { count: trip.pointCount }),
            )}
            onPress={() =>
              navigation.navigate('TravelPoints', { shiftId: trip.shiftId })
            }
          />
        )}
        empty={{
          icon: 'map',
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage'),
        }}
      />
    </Screen>
  );
}
