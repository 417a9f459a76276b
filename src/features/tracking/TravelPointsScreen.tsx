import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  getVisibleData,
  List,
  Row,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  StackHeader,
  Text,
} from '@/components';
import {
  formatDate,
  formatDistance,
  formatTime,
  joinDetails,
  toIsoDate,
} from '@/formatting';
import { computeDistanceM } from '@/geo/distance';
import type { ScreenProps } from '@/navigation/routes';
import {
  useListTravelPointsQuery,
  type TravelPoint,
  type ShiftTravel,
} from '@/services/api/generated';
import { radius, spacing } from '@/theme';

import { RouteMap } from './components/RouteMap';

function PointRow({
  point,
  venue,
}: {
  point: TravelPoint;
  venue: ShiftTravel['venue'];
}) {
  const { t } = useTranslation('tracking');
  return (
    <Row accessible canWrap gap="none" style={styles.row}>
      <Text weight="semibold" isTabular>
        {formatTime(point.at, venue.timeZone)}
      </Text>
      <Text style={styles.distance}>
        {t('points.distance', {
          distance: formatDistance(computeDistanceM(point, venue)),
        })}
      </Text>
      <Text variant="detail" color="secondary" isTabular>
        {t('points.accuracy', { distance: formatDistance(point.accuracyM) })}
      </Text>
    </Row>
  );
}

export function TravelPointsScreen({ route }: ScreenProps<'TravelPoints'>) {
  const { t } = useTranslation('tracking');
  const query = useListTravelPointsQuery({ shiftId: route.params.shiftId });
  const trip = getVisibleData(query);

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('points.title')}
          subtitle={joinDetails(trip?.eventName, trip?.venue.name)}
        />
      }
    >
      <List
        query={query}
        items={trip?.items}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={240} radius={radius.md} />
            <SkeletonRows count={4} />
          </SkeletonGroup>
        }
        getKey={({ at }) => at}
        header={
          trip?.deletesAt && (
            <>
              <RouteMap venue={trip.venue} points={trip.items} />
              <Banner
                icon="shield"
                title={t('points.deletesTitle', {
                  date: formatDate(toIsoDate(trip.deletesAt), 'year'),
                })}
                message={t('points.deletesMessage')}
              />
            </>
          )
        }
        getSection={({ phase }) => ({ title: t(`points.phases.${phase}`) })}
        renderItem={(point) =>
          trip && <PointRow point={point} venue={trip.venue} />
        }
        empty={{
          icon: 'map',
          title: t('points.emptyTitle'),
          message: t('points.emptyMessage'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md, paddingVertical: spacing.md },
  distance: { flexGrow: 1, flexShrink: 1 },
});
