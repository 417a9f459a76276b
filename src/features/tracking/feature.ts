import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { JourneyHomeCard } from './components/JourneyHomeCard';
import { LiveMapRow, LocationHistoryRow } from './components/MoreRows';
import { ShiftTravelCard } from './components/ShiftTravelCard';
import { TrackingHost } from './components/TrackingHost';
import { LiveMapScreen } from './LiveMapScreen';
import { LocationHistoryScreen } from './LocationHistoryScreen';
import { TravelPointsScreen } from './TravelPointsScreen';

export const trackingFeature: FeatureDefinition = {
  screens: [
    { name: 'LiveMap', component: LiveMapScreen, permission: 'map.view' },
    {
      name: 'LocationHistory',
      component: LocationHistoryScreen,
      permission: 'shifts.view',
    },
    {
      name: 'TravelPoints',
      component: TravelPointsScreen,
      permission: 'shifts.view',
    },
  ],
  homeSections: [{ id: 'journeyHome', order: 5, component: JourneyHomeCard }],
  shiftSections: [
    { id: 'travelPoints', order: 90, component: ShiftTravelCard },
  ],
  quickActions: [
    {
      id: 'liveMap',
      order: 20,
      icon: 'map',
      tone: 'success',
      getLabel: (t) => t('tracking:liveMap.title'),
      onPress: () => openScreen('LiveMap'),
      permission: 'map.view',
    },
  ],
  moreRows: [
    {
      id: 'liveMap',
      group: 'management',
      order: 20,
      component: LiveMapRow,
      permission: 'map.view',
    },
    {
      id: 'locationHistory',
      group: 'account',
      order: 40,
      component: LocationHistoryRow,
      permission: 'shifts.view',
    },
  ],
  backgroundComponents: [{ id: 'tracking', component: TrackingHost }],
};
