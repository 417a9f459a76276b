import {
  useCancelShiftsMutation,
  useCreateShiftsMutation,
  useUpdateShiftsMutation,
  type ShiftLine,
  type ShiftLineInput,
} from '@/services/api/generated';

/** Returns a function that adds a line, or changes `line`. A lower count cancels only open shifts. */
export function useSaveLine(eventId: string, line: ShiftLine | undefined) {
  const [createShifts] = useCreateShiftsMutation();
  const [updateShifts] = useUpdateShiftsMutation();
  const [cancelShifts] = useCancelShiftsMutation();

  return async (input: Required<ShiftLineInput>): Promise<void> => {
    const { shiftCount, claimable, ...terms } = input;
    const addedCount = shiftCount - (line?.shiftCount ?? 0);

    // The update goes first because a retry can repeat it safely.
    if (line) {
      const shiftBatchUpdate = { ...terms, shiftIds: line.shiftIds };
      await updateShifts({ eventId, shiftBatchUpdate }).unwrap();
    }
    if (addedCount > 0) {
      const shiftCreate = {
        ...terms,
        eventId,
        claimable,
        shiftCount: addedCount,
      };
      await createShifts({ shiftCreate }).unwrap();
    }
    if (line && addedCount < 0) {
      const shiftIds = line.openShiftIds.slice(addedCount);
      await cancelShifts({ eventId, shiftBatch: { shiftIds } }).unwrap();
    }
  };
}
