import { api } from '@/services/api/generated';

import {
  createDataChangeHandler,
  INVALIDATION_INTERVAL_MS,
} from './cacheUpdates';
import { createStore } from './createStore';

async function loadVenues() {
  const items = [{ id: 'a', name: 'Dockside Hall', radiusM: 150 }];
  const request = jest.fn(async () => ({ items, nextCursor: null }));
  const store = createStore({ apiClient: { request } }, '1.0.0');
  const subscription = store.dispatch(api.endpoints.listVenues.initiate({}));
  await subscription;
  request.mockClear();
  const handler = createDataChangeHandler(store);

  return {
    request,
    subscription,
    getItems: () =>
      api.endpoints.listVenues.select({})(store.getState()).data?.items,
    async receiveChange(change) {
      handler.handleChange({ tags: ['Venues'], ...change });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('patches a cached row without a request', async () => {
  const { receiveChange, getItems, request } = await loadVenues();

  await receiveChange({ id: 'a', row: { name: 'Glasshouse' } });

  expect(getItems()).toEqual([{ id: 'a', name: 'Glasshouse', radiusM: 150 }]);
  expect(request).not.toHaveBeenCalled();
});

test('refetches a list that lacks the row', async () => {
  const { receiveChange, request } = await loadVenues();

  await receiveChange({ id: 'b', row: { name: 'Glasshouse' } });

  expect(request).toHaveBeenCalledTimes(1);
});

test('refetches once within the interval, and once at its end', async () => {
  const { receiveChange, request } = await loadVenues();
  for (let index = 0; index < 50; index += 1) {
    await receiveChange({});
  }

  await jest.advanceTimersByTimeAsync(INVALIDATION_INTERVAL_MS - 1);
  expect(request).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(3 * INVALIDATION_INTERVAL_MS);
  expect(request).toHaveBeenCalledTimes(2);
});

test('ignores an unknown tag', async () => {
  const { receiveChange, request } = await loadVenues();

  await receiveChange({ tags: ['Unknown'] });

  expect(request).not.toHaveBeenCalled();
});

test('keeps invalidated data that no screen shows, for offline use', async () => {
  const { receiveChange, getItems, subscription } = await loadVenues();
  subscription.unsubscribe();

  await receiveChange({});

  expect(getItems()).toHaveLength(1);
});
