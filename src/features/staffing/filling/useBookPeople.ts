import {
  useAddWalkInMutation,
  useFillShiftsMutation,
  useReplaceAssigneeMutation,
} from '@/services/api/generated';

import type { PersonPickerParams } from '../routes';

/** Returns a function that books userIds[n] on shiftIds[n]. Only the fill mode takes more than one. */
export function useBookPeople({ eventId, mode }: PersonPickerParams) {
  const [fillShifts] = useFillShiftsMutation();
  const [replaceAssignee] = useReplaceAssigneeMutation();
  const [addWalkIn] = useAddWalkInMutation();

  return async (userIds: string[], shiftIds: string[]): Promise<void> => {
    const assignments = shiftIds.flatMap((shiftId, index) => {
      const userId = userIds[index];
      return userId ? [{ shiftId, userId }] : [];
    });
    const [first] = assignments;
    if (first && mode === 'replace') {
      const { shiftId, userId } = first;
      await replaceAssignee({ shiftId, assignee: { userId } }).unwrap();
    } else if (first && mode === 'walkIn') {
      await addWalkIn({ eventId, walkIn: first }).unwrap();
    } else {
      await fillShifts({ eventId, assignmentBatch: { assignments } }).unwrap();
    }
  };
}
