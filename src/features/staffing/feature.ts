import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { PositionsRow, VenuesRow } from './components/MoreRows';
import { EventFormScreen } from './events/EventFormScreen';
import { EventsScreen } from './events/EventsScreen';
import { ShiftLineFormScreen } from './events/ShiftLineFormScreen';
import { FillProposalsScreen } from './filling/FillProposalsScreen';
import { PersonPickerScreen } from './filling/PersonPickerScreen';
import { ReadinessScreen } from './filling/ReadinessScreen';
import { ShiftLineScreen } from './filling/ShiftLineScreen';
import { PositionFormScreen } from './positions/PositionFormScreen';
import { PositionMembersScreen } from './positions/PositionMembersScreen';
import { PositionsScreen } from './positions/PositionsScreen';
import { VenueFormScreen } from './venues/VenueFormScreen';
import { VenuesScreen } from './venues/VenuesScreen';

const planning = { permission: 'events.manage' } as const;
const filling = { permission: 'shifts.manage' } as const;

export const staffingFeature: FeatureDefinition = {
  tabs: [
    {
      name: 'Events',
      component: EventsScreen,
      icon: 'calendar',
      getLabel: (t) => t('staffing:events.title'),
      permission: 'events.view',
    },
  ],
  screens: [
    { name: 'EventForm', component: EventFormScreen, ...planning },
    { name: 'Venues', component: VenuesScreen, ...planning },
    { name: 'VenueForm', component: VenueFormScreen, ...planning },
    { name: 'Positions', component: PositionsScreen, ...planning },
    { name: 'PositionForm', component: PositionFormScreen, ...planning },
    { name: 'PositionMembers', component: PositionMembersScreen, ...planning },
    { name: 'ShiftLine', component: ShiftLineScreen, ...filling },
    { name: 'ShiftLineForm', component: ShiftLineFormScreen, ...filling },
    { name: 'PersonPicker', component: PersonPickerScreen, ...filling },
    { name: 'FillProposals', component: FillProposalsScreen, ...filling },
    { name: 'Readiness', component: ReadinessScreen, ...filling },
  ],
  quickActions: [
    {
      id: 'newEvent',
      order: 10,
      icon: 'plus-circle',
      tone: 'primary',
      getLabel: (t) => t('staffing:events.new'),
      onPress: () => openScreen('EventForm'),
      ...planning,
    },
  ],
  moreRows: [
    {
      id: 'venues',
      group: 'management',
      order: 30,
      component: VenuesRow,
      ...planning,
    },
    {
      id: 'positions',
      group: 'management',
      order: 31,
      component: PositionsRow,
      ...planning,
    },
  ],
};
