import { useTranslation } from 'react-i18next';

import { getVisibleData, Screen, SegmentedControl } from '@/components';
import { EventDetails } from '@/features/staffing/components/EventDetails';
import type { EventTab } from '@/features/staffing/routes';
import { LiveMapView } from '@/features/tracking/liveMap/LiveMapView';
import { useHasPermission } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { useGetEventQuery } from '@/services/api/generated';

import { EventHeader } from './components/EventHeader';
import { RosterTab } from './components/RosterTab';

export function EventScreen({ route, navigation }: ScreenProps<'Event'>) {
  const { t } = useTranslation('roster');
  const { eventId } = route.params;
  const eventQuery = useGetEventQuery({ eventId });
  const tabs: EventTab[] = useHasPermission('map.view')
    ? ['roster', 'map', 'details']
    : ['roster', 'details'];
  const tab = tabs.find((name) => name === route.params.tab) ?? 'roster';

  // A notification can replace `eventId`; the key then resets filters and sheets.
  return (
    <Screen
      key={eventId}
      layout="fill"
      header={<EventHeader event={getVisibleData(eventQuery)} />}
      toolbar={
        <SegmentedControl
          options={tabs.map((value) => ({
            value,
            label: t(`event.tabs.${value}`),
          }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      }
    >
      {tab === 'roster' && (
        <RosterTab eventId={eventId} eventQuery={eventQuery} />
      )}
      {tab === 'map' && <LiveMapView eventId={eventId} />}
      {tab === 'details' && <EventDetails eventId={eventId} />}
    </Screen>
  );
}
