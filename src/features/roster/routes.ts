import type { ClockEvent } from '@/services/api/generated';

declare module '@/navigation/routes' {
  interface RootParamList {
    ReviewClockEvents: { eventId?: string } | undefined;
    RecordClockEvents: { eventId: string; type: ClockEvent['type'] };
  }
}
