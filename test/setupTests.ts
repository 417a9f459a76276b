import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// The default of one second is too short for a render that transpiles modules.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());

// The tab navigator sets its own state from a timer after every tab change.
// That update alters nothing on screen, so a test has nothing to wait for.
const logError = console.error;
console.error = (...args: unknown[]) => {
  const isActWarning = String(args[0]).includes('not wrapped in act');
  if (!(isActWarning && args[1] === 'BottomTabView')) {
    logError(...args);
  }
};
