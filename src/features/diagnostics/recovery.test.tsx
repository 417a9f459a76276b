import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Text } from '@/components';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

const RECOVERY_TITLE = 'Something went wrong';

async function renderCrashingScreen() {
  const fault = { isActive: true };
  function PayScreen() {
    if (fault.isActive) {
      throw new Error('Render failed');
    }
    return <Text>Pay screen</Text>;
  }
  const screens = [{ name: 'Pay', component: PayScreen }];
  const features = buildFeatures(undefined, { screens });
  return { fault, ...(await renderApp({ features, screen: ['Pay'] })) };
}

async function raiseUnhandledError({ isFatal }) {
  const app = await renderApp({ features: buildFeatures() });
  await act(async () =>
    app.device.system.raiseUnhandledError(new Error('Task failed'), isFatal),
  );
  return app;
}

function waitForReport(server, expected) {
  return waitFor(() =>
    expect(server.getRequests('POST /errors')).toMatchObject([
      { body: expected },
    ]),
  );
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a render error is reported with its screen and the app version', async () => {
  const { server } = await renderCrashingScreen();

  await waitForReport(server, {
    screen: 'Pay',
    message: 'Render failed',
    stack: expect.stringContaining('PayScreen'),
    appVersion: '1.0.0',
  });
});

test('Retry renders the screen again', async () => {
  const { fault } = await renderCrashingScreen();
  fault.isActive = false;

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Pay screen')).toBeOnTheScreen();
});

test('Go home leaves a screen that keeps crashing', async () => {
  await renderCrashingScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Go home' }));

  expect(await screen.findByText('Hello Maya Rossi')).toBeOnTheScreen();
  expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
});

test('a fatal error outside rendering shows the recovery screen', async () => {
  await raiseUnhandledError({ isFatal: true });

  expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
});

test('an unhandled rejection is reported without interrupting the user', async () => {
  const { server } = await raiseUnhandledError({ isFatal: false });

  await waitForReport(server, { screen: 'Home', message: 'Task failed' });
  expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
});
