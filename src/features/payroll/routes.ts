import type { PayRunDates } from '@/services/api/generated';

import type { BookedShiftState } from './bookedShiftStates';

declare module '@/navigation/routes' {
  interface RootParamList {
    Pay: undefined;
    UnpaidEarnings: undefined;
    PayPeriod: { payPeriodId: string };
    PayRuns: undefined;
    NewPayRun: undefined;
    PayRunShifts: PayRunDates & { state: BookedShiftState };
    PayRun: { payRunId: string };
  }
}
