import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { features } from '@/navigation/features';
import { timeOut } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildShift, serveShifts } from '@test/shifts';

function SubmitButton() {
  const { submit } = useOfflineQueue();
  const body = {
    id: 'clock-event-1',
    shiftId: 'shift-1',
    type: 'in',
    at: new Date().toISOString(),
    descriptor: null,
  };
  return (
    <Button
      label="Submit clock-in"
      onPress={() => submit({ kind: 'clockEvent', title: 'Clock in', body })}
    />
  );
}

async function renderHome() {
  const submitFeature = {
    homeSections: [{ id: 'submit', order: 0, component: SubmitButton }],
  };
  const app = await renderApp({
    server: serveShifts([buildShift()]),
    features: [...features, submitFeature],
  });
  await screen.findByText('Winter Gala');
  return app;
}

const submitClockIn = () =>
  userEvent.press(screen.getByRole('button', { name: 'Submit clock-in' }));

test('a queued clock-in shows the shift as running and saved on the phone', async () => {
  const app = await renderHome();
  await app.setOnline(false);

  await submitClockIn();

  expect(await screen.findByText('Saved on phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock out' })).toBeEnabled();
});

test.each([
  ['accepted', 'Clock out'],
  ['rejected', 'Clock in'],
])(
  'after a clock-in that is %s, Home offers %p although the refetch fails',
  async (status, buttonName) => {
    const { server } = await renderHome();
    server.on('POST /clock-events', ({ body }) => ({
      ...body,
      status,
      conflict: null,
    }));
    server.on('GET /shifts', timeOut());

    await submitClockIn();

    await waitFor(() => {
      expect(server.getRequests('POST /clock-events')).toHaveLength(1);
      expect(screen.queryByText('Saved on phone')).not.toBeOnTheScreen();
    });
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  },
);
