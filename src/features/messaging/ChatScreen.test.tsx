import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { createFakeServer, refuse } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import { buildMessage, buildMessages, buildThread } from '@test/messages';
import { renderApp } from '@test/renderApp';
import { setWindowDimensions } from '@test/windowDimensions';

fixDateForTests('2027-01-14T12:00:00Z');

const LIST_ROUTE = 'GET /threads/:id/messages';
const SEND_ROUTE = 'POST /threads/:id/messages';

async function renderChat(messages = buildMessages(1, 1)) {
  const server = createFakeServer();
  server.on('GET /threads/thread-1', buildThread());
  server.on(LIST_ROUTE, { items: messages, nextCursor: null });
  server.on(SEND_ROUTE, ({ body }) =>
    buildMessage(2, { ...body, senderId: 'user-1' }),
  );
  const app = await renderApp({
    server,
    screen: ['Chat', { threadId: 'thread-1' }],
  });
  await screen.findByLabelText('Message');
  return app;
}

const typeMessage = (text) =>
  fireEvent.changeText(screen.getByLabelText('Message'), text);

async function sendMessage(text) {
  typeMessage(text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('the empty composer fits one line of large text', async () => {
  setWindowDimensions({ fontScale: 2 });

  await renderChat();

  // Twice the line height of 22, and 10 of padding on each side.
  expect(screen.getByLabelText('Message')).toHaveStyle({ height: 64 });
});

test('separates days with a date', async () => {
  await renderChat([
    buildMessage(1, { sentAt: '2027-01-13T11:00:00Z' }),
    buildMessage(2),
  ]);

  expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2);
});

test('shows a message from the socket', async () => {
  const app = await renderChat();

  await app.receiveFrame('message.new', buildMessage(2));

  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
});

test('fetches the messages after the last one when the socket opens', async () => {
  const app = await renderChat();
  app.server.on(LIST_ROUTE, ({ query }) => ({
    items:
      query.after === 'message-1' ? buildMessages(2, 3) : buildMessages(1, 1),
    nextCursor: null,
  }));

  await app.openSocket();

  expect(await screen.findByText('Text 3')).toBeOnTheScreen();
});

test('fetches the missing message when a frame skips a sequence number', async () => {
  const app = await renderChat();
  await app.openSocket();
  app.server.on(LIST_ROUTE, { items: buildMessages(2, 3), nextCursor: null });

  await app.receiveFrame('message.new', buildMessage(3));

  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
});

test('reports the newest received message as read', async () => {
  const app = await renderChat();

  await app.receiveFrame('message.new', buildMessage(2));

  expect(app.sockets.at(-1).sentFrames).toContainEqual({
    type: 'message.read',
    data: { threadId: 'thread-1', messageId: 'message-2' },
  });
});

test('a read receipt raises the count under an own message', async () => {
  const app = await renderChat([
    buildMessage(1, { senderId: 'user-1', readCount: 11 }),
  ]);
  await app.openSocket();

  await app.receiveFrame('message.read', {
    threadId: 'thread-1',
    userId: 'reader',
    previousSequence: 0,
    sequence: 1,
  });

  expect(await screen.findByText(/Read by 12/)).toBeOnTheScreen();
});

test('a message written offline shows as Sending', async () => {
  const app = await renderChat();
  await app.setOnline(false);

  await sendMessage('At the gate');

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
});

test('a message written offline appears once after reconnecting', async () => {
  const app = await renderChat();
  await app.setOnline(false);
  await sendMessage('At the gate');

  await app.setOnline(true);

  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText('At the gate')).toHaveLength(1);
});

test('a refused message stays, with the reason', async () => {
  const app = await renderChat();
  app.server.on(
    SEND_ROUTE,
    refuse(409, 'recipient_unavailable', 'Sam has left.'),
  );

  await sendMessage('At the gate');

  expect(await screen.findByText('Not sent · Sam has left.')).toBeOnTheScreen();
  expect(screen.getByText('At the gate')).toBeOnTheScreen();
});

test('a prefilled draft is sent as the first message of a thread', async () => {
  const server = createFakeServer();
  server.on('GET /threads/thread-1', buildThread());
  server.on(LIST_ROUTE, { items: [], nextCursor: null });
  server.on(SEND_ROUTE, ({ body }) =>
    buildMessage(1, { ...body, senderId: 'user-1' }),
  );
  await renderApp({
    server,
    screen: ['Chat', { threadId: 'thread-1', draft: 'About my timesheet' }],
  });

  await pressButton('Send');

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(screen.getByText('About my timesheet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('unsent text survives opening another thread from a notification', async () => {
  const { server, device } = await renderChat();
  server.on('GET /threads/thread-2', buildThread({ id: 'thread-2' }));
  typeMessage('At the gate');

  await act(async () =>
    device.pushGateway.tapNotification({
      kind: 'message',
      threadId: 'thread-2',
    }),
  );
  await pressButton('Back');

  expect(await screen.findByDisplayValue('At the gate')).toBeOnTheScreen();
});

test.each([
  [0, true],
  [2000, false],
  [2001, true],
])('with %i characters, Send is disabled: %s', async (length, isDisabled) => {
  await renderChat();

  typeMessage('🍸'.repeat(length));

  expect(
    screen.getByRole('button', { name: 'Send', disabled: isDisabled }),
  ).toBeOnTheScreen();
});
