import { Appearance } from 'react-native';

import { nativeSystem } from './nativeSystem';

const error = new Error('Unexpected value');
const defaultHandler = jest.fn();
const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  jest.resetAllMocks();
  let globalHandler = defaultHandler;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  unsubscribe = nativeSystem.onUnhandledError(listener);
});

test('reports a fatal error without ending the process', () => {
  ErrorUtils.getGlobalHandler()(error, true);

  expect(listener).toHaveBeenCalledWith(error, true);
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

test('reports an unhandled rejection as not fatal', () => {
  const [[{ onUnhandled }]] =
    global.HermesInternal.enablePromiseRejectionTracker.mock.calls;

  onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error, false);
});

test('restores the default handler on unsubscribe', () => {
  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the colour scheme %s as %s', (scheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeSystem.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
