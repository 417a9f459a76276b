import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './nativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('writes items that stay readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('sessionToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'sessionToken',
    'secret',
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});
