import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

import { Text } from '@/components';
import { api } from '@/services/api/generated';
import { createFakeServer, refuse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';
import { buildFeatures } from '@test/testFeatures';

import { usePagedList } from './usePagedList';

const PAGE_SIZE = 2;

function buildPage(ids, { cursor = '', q = '' }) {
  const remainingIds = ids.filter((id) => id > cursor && id.includes(q));
  const pageIds = remainingIds.slice(0, PAGE_SIZE);
  return {
    items: pageIds.map((id) => ({ id })),
    nextCursor: remainingIds.length > PAGE_SIZE ? pageIds.at(-1) : null,
  };
}

async function renderList(ids) {
  const server = createFakeServer();
  server.on('GET /venues', ({ query }) => buildPage(ids, query));
  const latest = {};
  const renderedTexts = [];

  function VenueList() {
    const [q, setSearch] = useState('');
    const list = usePagedList(api.endpoints.listVenues, { q });
    const text = list.items.map((item) => item.id).join(' ');
    useEffect(() => {
      Object.assign(latest, { ...list, setSearch });
      renderedTexts.push(text);
    }, [list, text]);
    return <Text>{text}</Text>;
  }

  const app = await renderApp({ server, features: buildFeatures(VenueList) });
  await waitFor(() => expect(latest.isLoading).toBe(false));
  async function loadMore() {
    await act(async () => latest.loadMore());
    await waitFor(() => expect(latest.isLoadingMore).toBe(false));
  }
  return { ...app, latest, loadMore, renderedTexts };
}

test('requests each page once, up to the last', async () => {
  const { loadMore, latest, server } = await renderList(['b', 'c', 'd']);

  await loadMore();
  await loadMore();

  expect(screen.getByText('b c d')).toBeOnTheScreen();
  expect(latest.hasMore).toBe(false);
  expect(server.getRequests('GET /venues')).toHaveLength(2);
});

test('follows moved cursors after an invalidation, without shrinking', async () => {
  const ids = ['b', 'c', 'd', 'e'];
  const { loadMore, receiveFrame, renderedTexts } = await renderList(ids);
  await loadMore();
  renderedTexts.length = 0;
  ids.unshift('a');

  await receiveFrame('data.changed', { tags: ['Venues'] });

  expect(await screen.findByText('a b c d')).toBeOnTheScreen();
  expect(renderedTexts).not.toContain('a b');
});

test('refresh fetches every loaded page', async () => {
  const ids = ['b', 'c', 'd', 'e'];
  const { loadMore, latest } = await renderList(ids);
  await loadMore();
  ids.pop();

  await act(() => latest.refresh());

  expect(await screen.findByText('b c d')).toBeOnTheScreen();
});

test('starts at the first page when the arguments change', async () => {
  const { loadMore, latest } = await renderList(['a', 'bx', 'cx', 'dx']);
  await loadMore();

  await act(async () => latest.setSearch('x'));

  expect(await screen.findByText('bx cx')).toBeOnTheScreen();
});

test('loads a failed page on the next attempt', async () => {
  const ids = ['b', 'c', 'd'];
  const { loadMore, server } = await renderList(ids);
  server.on('GET /venues', refuse(500, 'failed', 'Failed'));
  await loadMore();
  server.on('GET /venues', ({ query }) => buildPage(ids, query));

  await loadMore();

  expect(await screen.findByText('b c d')).toBeOnTheScreen();
});

test('shows the cached page offline, without an error', async () => {
  const { setOnline, restart, latest } = await renderList(['b', 'c']);
  await setOnline(false);

  await restart();

  expect(screen.getByText('b c')).toBeOnTheScreen();
  expect(latest.error).toBeUndefined();
});

test('reports the error when there is no page to show', async () => {
  const { server, latest } = await renderList(['b']);
  server.on('GET /venues', refuse(422, 'invalid', 'Too long'));

  await act(async () => latest.setSearch('x'));

  await waitFor(() => expect(latest.error?.message).toBe('Too long'));
});
