import type {
  ClockEventBody,
  QueueInput,
} from '@/services/offlineQueue/queueItems';

export const TEST_DESCRIPTOR = Array.from({ length: 128 }, () => 0.123456);

export function buildClockEventInput(
  id: string,
  overrides: Partial<ClockEventBody> = {},
): QueueInput {
  return {
    kind: 'clockEvent',
    title: 'Clock in · Winter Gala',
    body: {
      id,
      shiftId: 'shift-1',
      type: 'in',
      at: '2027-03-05T22:55:00.000Z',
      lat: 51.5,
      lng: -0.02,
      accuracyM: 20,
      descriptor: TEST_DESCRIPTOR,
      ...overrides,
    },
  };
}

export function buildMessageInput(id: string): QueueInput {
  return {
    kind: 'message',
    title: 'Winter Gala team',
    threadId: 'thread-1',
    body: { id, text: 'At the gate now', sentAt: '2027-03-05T22:56:00.000Z' },
  };
}
