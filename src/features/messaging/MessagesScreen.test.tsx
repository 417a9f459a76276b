import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServer } from '@test/fakeServer';
import { buildMessage, buildThread } from '@test/messages';
import { renderApp } from '@test/renderApp';
import { buildUser, CLIENT_PERMISSIONS } from '@test/users';

const buildPage = (...items) => ({ items, nextCursor: null });

function renderMessages(...threads) {
  const server = createFakeServer();
  server.on('GET /threads', ({ query }) =>
    query.q ? buildPage() : buildPage(...threads),
  );
  return renderApp({ server, screen: ['Messages'] });
}

test('says so when there are no threads', async () => {
  await renderMessages();

  expect(await screen.findByText('No messages')).toBeOnTheScreen();
});

test('a client’s user without threads is pointed to the managers', async () => {
  const server = createFakeServer();
  server.on('GET /threads', buildPage());
  const user = buildUser({
    orgType: 'client',
    permissions: CLIENT_PERMISSIONS,
  });

  await renderApp({ server, user, screen: ['Messages'] });

  expect(
    await screen.findByText(/message the managers of your events/),
  ).toBeOnTheScreen();
});

test('a row has the unread count and a preview', async () => {
  await renderMessages(
    buildThread({ unreadCount: 3, lastMessage: buildMessage(1) }),
  );

  expect(
    await screen.findByRole('button', {
      name: 'Winter Gala team · 3 unread · Sam: Text 1',
    }),
  ).toBeOnTheScreen();
});

test('a search without results says so', async () => {
  await renderMessages(buildThread());

  await userEvent.type(
    await screen.findByLabelText('Search people and events'),
    'zz',
  );

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a new message refreshes the preview', async () => {
  const app = await renderMessages(buildThread());
  await app.openSocket();
  app.server.on(
    'GET /threads',
    buildPage(buildThread({ lastMessage: buildMessage(1) })),
  );

  await app.receiveFrame('message.new', buildMessage(1));

  expect(await screen.findByText('Sam: Text 1')).toBeOnTheScreen();
});

test('choosing a contact opens the direct thread', async () => {
  const { server } = await renderMessages(buildThread());
  const thread = buildThread({
    id: 'direct-1',
    type: 'direct',
    title: 'Sam Ward',
  });
  server.on(
    'GET /contacts',
    buildPage({
      id: 'manager-1',
      name: 'Sam Ward',
      roleName: 'Manager',
      orgName: 'Harbour',
    }),
  );
  server.on('POST /threads', thread);
  server.on('GET /threads/direct-1', thread);

  await userEvent.press(
    await screen.findByRole('button', { name: 'New message' }),
  );
  await userEvent.press(
    await screen.findByRole('button', { name: /Sam Ward/ }),
  );

  expect(
    await screen.findByRole('heading', { name: 'Sam Ward' }),
  ).toBeOnTheScreen();
});
