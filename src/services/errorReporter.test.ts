import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  ErrorReporter,
  MAX_UNSENT_REPORT_COUNT,
  redactSecrets,
} from './errorReporter';

function createReporter() {
  const request = jest.fn(async () => ({}));
  const reporter = new ErrorReporter({ request }, AsyncStorage, '1.2.0');
  const getMessages = () =>
    request.mock.calls.map(([{ body }]) => body.message);
  return { reporter, request, getMessages };
}

test.each([
  ['Bad eyJhbGci.eyJzdWIi.c2ln here', 'Bad [redacted] here'],
  ['Authorization: Bearer abc', 'Authorization: Bearer [redacted]'],
  ['/ws?token=abc&x=1', '/ws?token=[redacted]&x=1'],
  ['{"password":"two words"}', '{"password":[redacted]}'],
  ['Rejected 123456', 'Rejected [redacted]'],
  [`[${Array(128).fill(-0.25)}]`, '[[redacted]]'],
  ['at render (index.bundle:1:123456)', 'at render (index.bundle:1:123456)'],
])('redacts the secrets in text %#', (text, expected) => {
  expect(redactSecrets(text)).toBe(expected);
});

test('leaves out the other properties of an error', async () => {
  const { reporter, request } = createReporter();

  await reporter.report(
    Object.assign(new Error('Failed'), { body: 'hunter2' }),
  );

  expect(JSON.stringify(request.mock.calls)).not.toContain('hunter2');
});

test('reports a thrown value that is not an Error', async () => {
  const { reporter, getMessages } = createReporter();

  await reporter.report(undefined);

  expect(getMessages()).toEqual(['undefined']);
});

test('reports a repeating error once', async () => {
  const { reporter, getMessages } = createReporter();

  await reporter.report(new Error('Failed'));
  await reporter.report(new Error('Failed'));

  expect(getMessages()).toEqual(['Failed']);
});

test('sends the newest unsent reports after a restart', async () => {
  const offline = createReporter();
  offline.request.mockRejectedValue({ kind: 'network', message: 'Offline' });
  const messages = [...Array(MAX_UNSENT_REPORT_COUNT + 1).keys()].map(String);
  await Promise.all(messages.map((text) => offline.reporter.report(text)));
  const { reporter, getMessages } = createReporter();

  await reporter.flush();

  expect(getMessages()).toEqual(messages.slice(1));
});

test('does not send a refused report again', async () => {
  const { reporter, request } = createReporter();
  request.mockRejectedValue({ kind: 'refused', message: 'Too many' });

  await reporter.report(new Error('Failed'));
  await reporter.flush();

  expect(request).toHaveBeenCalledTimes(1);
});
