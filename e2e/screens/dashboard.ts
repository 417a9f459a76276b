import { LIST_STATES, type Scene } from '../screenChecks/scene';

export const scenes: Scene[] = [
  {
    screen: 'dashboard',
    login: 'admin',
    route: 'Home',
    dataStates: LIST_STATES,
  },
  { screen: 'home', state: 'manager', login: 'manager', route: 'Home' },
  { screen: 'home', state: 'client', login: 'client', route: 'Home' },
  {
    screen: 'dashboard-clocked-in',
    login: 'admin',
    route: 'ClockedIn',
    dataStates: LIST_STATES,
  },
  {
    screen: 'dashboard-unfilled',
    login: 'admin',
    route: 'UnfilledSlots',
    dataStates: LIST_STATES,
  },
];
