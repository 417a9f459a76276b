import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { SignOutSheet } from '@/features/auth/SignOutSheet';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { pressButton } from '@test/actions';
import { recordAnnouncements } from '@test/announcements';
import { refuse } from '@test/fakeServer';
import { buildClockEventInput, buildMessageInput } from '@test/queueInputs';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

async function renderOfflineWithItems(inputs) {
  const queue = {};
  function Home() {
    const { submit } = useOfflineQueue();
    useEffect(() => {
      queue.submit = submit;
    });
    return <SignOutSheet isOpen onClose={() => {}} />;
  }
  const app = await renderApp({ features: buildFeatures(Home) });
  await app.setOnline(false);
  await act(() => Promise.all(inputs.map(queue.submit)));
  return app;
}

async function openRefusedItem() {
  const app = await renderOfflineWithItems([buildMessageInput('a')]);
  app.server.on('POST /threads/:id/messages', refuse(404, 'gone', 'No chat'));
  await app.setOnline(true);
  await pressButton('1 item wasn’t accepted · Review');
  return app;
}

test('the banner opens the list of waiting items', async () => {
  await renderOfflineWithItems([
    buildClockEventInput('a'),
    buildMessageInput('b'),
  ]);

  await pressButton('You’re offline · 2 items will send later');

  expect(screen.getByText('Clock in · Winter Gala')).toBeOnTheScreen();
  expect(screen.getByText(/At the gate now/)).toBeOnTheScreen();
});

test('a refused item shows the server’s message', async () => {
  await openRefusedItem();

  expect(screen.getByText('No chat')).toBeOnTheScreen();
});

test('a refused item can be sent again', async () => {
  const { server } = await openRefusedItem();
  server.on('POST /threads/:id/messages', {});

  await pressButton('Retry Winter Gala team');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a refused item is removed after a confirmation', async () => {
  await openRefusedItem();

  await pressButton('Remove Winter Gala team');
  await userEvent.press(screen.getByLabelText('Remove'));

  await waitFor(() => expect(screen.queryByText('No chat')).toBeNull());
});

test('sign-out warns of unsent items', async () => {
  await renderOfflineWithItems([buildClockEventInput('a')]);

  expect(screen.getByText('1 item hasn’t been sent')).toBeOnTheScreen();
});

test('an offline shift arrives once, in order, after a restart and an expired session', async () => {
  const clockIn = { type: 'in', at: '2027-03-05T22:55:00.000Z' };
  const clockOut = { type: 'out', at: '2027-03-06T04:25:00.000Z' };
  const { server, restart, setOnline } = await renderOfflineWithItems([
    buildClockEventInput('a', clockIn),
    buildClockEventInput('b', { ...clockOut, descriptor: null }),
  ]);
  const storedEvents = [];
  server.on('POST /auth/login', { token: 'renewed', faceStep: 'none' });
  server.on('POST /clock-events', ({ token, body }) => {
    if (token !== 'renewed') {
      return refuse(401, 'unauthorized', 'Please sign in again.');
    }
    storedEvents.push(body);
    return body;
  });
  await restart();
  await setOnline(true);

  await userEvent.type(await screen.findByLabelText('Email'), 'm@example.com');
  await userEvent.type(screen.getByLabelText('Password'), 'secret');
  await pressButton('Sign in');

  await waitFor(() =>
    expect(storedEvents).toMatchObject([
      { ...clockIn, offline: true },
      { ...clockOut, offline: true },
    ]),
  );
});

test('losing the connection is announced', async () => {
  const app = await renderApp({ features: buildFeatures() });
  const listAnnouncements = recordAnnouncements();

  await app.setOnline(false);

  expect(listAnnouncements()).toEqual(['You’re offline']);
});
