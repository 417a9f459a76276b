import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// The default of one second is too short for a render that transpiles modules.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());
