import { createArrivalFilter } from './arrivalFilter';

const content = {
  title: 'Sam Ward',
  body: 'OK',
  data: { notificationId: 'notification-1' },
};

test.each([
  [
    ['socket', 'push'],
    [true, false],
  ],
  [
    ['push', 'socket'],
    [true, false],
  ],
  [
    ['socket', 'socket', 'push', 'push'],
    [true, true, false, false],
  ],
])('arrivals by %j are first: %j', (channels, expected) => {
  const isFirstArrival = createArrivalFilter();

  expect(channels.map((channel) => isFirstArrival(content, channel))).toEqual(
    expected,
  );
});
