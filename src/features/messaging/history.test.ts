import { buildMessages } from '@test/messages';

import {
  appendMessages,
  applyReadReceipt,
  mergeNewestPage,
  prependPage,
} from './history';

const buildPage = (first, last, nextCursor = null) => ({
  items: buildMessages(first, last),
  nextCursor,
});
const listSequences = (page) => page.items.map(({ sequence }) => sequence);

test('appending ignores a repeated message', () => {
  expect(
    listSequences(appendMessages(buildPage(1, 2), buildMessages(2, 3))),
  ).toEqual([1, 2, 3]);
});

test('appending ignores a message after a gap', () => {
  expect(
    listSequences(appendMessages(buildPage(1, 2), buildMessages(4, 4))),
  ).toEqual([1, 2]);
});

test('an older page supplies the next cursor', () => {
  expect(
    prependPage(buildPage(5, 6, 'before-5'), buildPage(3, 4, 'before-3')),
  ).toEqual(buildPage(3, 6, 'before-3'));
});

test('a refetched page keeps older messages and their cursor', () => {
  expect(
    mergeNewestPage(buildPage(3, 6, 'before-3'), buildPage(5, 8, 'before-5')),
  ).toEqual(buildPage(3, 8, 'before-3'));
});

test('a refetched page keeps a message that arrived during the request', () => {
  expect(
    listSequences(mergeNewestPage(buildPage(1, 3), buildPage(1, 2))),
  ).toEqual([1, 2, 3]);
});

test('a refetched page replaces a history that it does not adjoin', () => {
  expect(mergeNewestPage(buildPage(1, 2), buildPage(4, 5, 'before-4'))).toEqual(
    buildPage(4, 5, 'before-4'),
  );
});

describe('a read receipt', () => {
  const receipt = {
    threadId: 'thread-1',
    userId: 'reader',
    previousSequence: 1,
    sequence: 2,
  };
  const listReadCounts = (page) => page.items.map(({ readCount }) => readCount);

  test('counts only for its range', () => {
    expect(listReadCounts(applyReadReceipt(buildPage(1, 3), receipt))).toEqual([
      0, 1, 0,
    ]);
  });

  test('counts once per reader', () => {
    const history = applyReadReceipt(buildPage(1, 3), receipt);

    expect(listReadCounts(applyReadReceipt(history, receipt))).toEqual([
      0, 1, 0,
    ]);
  });
});
