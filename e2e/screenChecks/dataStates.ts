import type { Page, Route } from '@playwright/test';

import type { DataState } from './scene';

const SESSION_PATH = /^\/(me$|auth\/|dev\/|health$)/;

const HANDLERS: Partial<Record<DataState, (route: Route) => Promise<void>>> = {
  // A request that is never answered keeps the screen loading.
  loading: async () => {},
  error: (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        code: 'internal_error',
        message: 'Something went wrong on our side. Please try again.',
      },
    }),
  empty: async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: clearLists(await response.json()) });
  },
};

/** Answers every read except the session's own as `state` requires. */
export async function interceptReads(
  page: Page,
  apiUrl: string,
  state: DataState,
): Promise<void> {
  const handleRead = HANDLERS[state];
  if (!handleRead) return;
  await page.route(
    (url) => url.origin === apiUrl && !SESSION_PATH.test(url.pathname),
    (route) =>
      route.request().method() === 'GET' ? handleRead(route) : route.fallback(),
  );
}

/** Empties each list in a response body and sets its totals to zero. */
function clearLists(value: unknown): unknown {
  if (Array.isArray(value)) return [];
  if (typeof value === 'number') return 0;
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key,
      key === 'nextCursor' ? null : clearLists(child),
    ]),
  );
}
