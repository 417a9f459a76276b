import { buildMissingTimesheet, buildTimesheet } from '@test/timesheets';

import { mergeQueueRows } from './queueRows';

const flagged = buildTimesheet({ needsCheck: true });
const unflagged = buildTimesheet({ id: 'timesheet-2' });
const missingItems = [buildMissingTimesheet()];

function mergeGroups(submitted, missing) {
  const { rows, nextPageSource } = mergeQueueRows(submitted, missing);
  return { groups: rows.map(({ group }) => group), nextPageSource };
}

test('orders the groups with problems first', () => {
  expect(
    mergeGroups(
      { items: [flagged, unflagged], hasMore: true },
      { items: missingItems, hasMore: false },
    ),
  ).toEqual({
    groups: ['needsCheck', 'missing', 'asScheduled'],
    nextPageSource: 'submitted',
  });
});

test('holds back missing timesheets while more may need a check', () => {
  expect(
    mergeGroups(
      { items: [flagged], hasMore: true },
      { items: missingItems, hasMore: true },
    ),
  ).toEqual({
    groups: ['needsCheck'],
    nextPageSource: 'submitted',
  });
});

test('holds back unflagged timesheets while more are missing', () => {
  expect(
    mergeGroups(
      { items: [flagged, unflagged], hasMore: false },
      { items: missingItems, hasMore: true },
    ),
  ).toEqual({
    groups: ['needsCheck', 'missing'],
    nextPageSource: 'missing',
  });
});
