import { useTranslation } from 'react-i18next';

import {
  IconButton,
  List,
  ListRow,
  Screen,
  SearchField,
  StackHeader,
  useNoMatchesState,
} from '@/components';
import { formatDistance } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useSearchText } from '@/hooks/useSearchText';
import type { ScreenProps } from '@/navigation/routes';
import { api, type Venue } from '@/services/api/generated';

export function VenuesScreen({ navigation }: ScreenProps<'Venues'>) {
  const { t } = useTranslation('staffing');
  const search = useSearchText();
  const noMatches = useNoMatchesState();
  const venues = usePagedList(api.endpoints.listVenues, { q: search.q });
  const createAction = {
    label: t('venues.new'),
    requiresConnection: true,
    onPress: () => navigation.navigate('VenueForm'),
  };
  const describeVenue = ({ address, radiusM }: Venue) => {
    const radius = t('venues.radiusSummary', {
      distance: formatDistance(radiusM),
    });
    return address ? `${address}\n${radius}` : radius;
  };

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('venues.title')}
          actions={
            <IconButton icon="plus" variant="filled" {...createAction} />
          }
        />
      }
      toolbar={
        <SearchField placeholder={t('venues.search')} {...search.fieldProps} />
      }
    >
      <List
        query={venues}
        items={venues.items}
        getKey={({ id }) => id}
        renderItem={(venue) => (
          <ListRow
            icon="map-pin"
            title={venue.name}
            subtitle={describeVenue(venue)}
            badge={
              venue.weakGps
                ? { label: t('venues.weakGps'), tone: 'warning' }
                : undefined
            }
            onPress={() =>
              navigation.navigate('VenueForm', { venueId: venue.id })
            }
          />
        )}
        empty={
          search.q
            ? noMatches
            : {
                icon: 'map-pin',
                title: t('venues.emptyTitle'),
                message: t('venues.emptyMessage'),
                action: createAction,
              }
        }
      />
    </Screen>
  );
}
