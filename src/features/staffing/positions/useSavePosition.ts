import { useRef } from 'react';

import {
  useCreatePositionMutation,
  useSetPositionRequirementsMutation,
  useUpdatePositionMutation,
  type Position,
} from '@/services/api/generated';

import type { ValidPositionValues } from './positionValues';

/** Returns a function that saves a position and then its requirements. */
export function useSavePosition(existingId: string | undefined) {
  const [createPosition] = useCreatePositionMutation();
  const [updatePosition] = useUpdatePositionMutation();
  const [setRequirements] = useSetPositionRequirementsMutation();
  // A retry after the requirements failed must not create the position again.
  const positionIdRef = useRef(existingId);

  return async ({
    certificationNames,
    moduleIds,
    ...body
  }: ValidPositionValues): Promise<Position> => {
    const positionId = positionIdRef.current;
    const position = positionId
      ? await updatePosition({ positionId, positionUpdate: body }).unwrap()
      : await createPosition({ positionCreate: body }).unwrap();
    positionIdRef.current = position.id;
    await setRequirements({
      positionId: position.id,
      positionRequirementsUpdate: { certificationNames, moduleIds },
    }).unwrap();
    return position;
  };
}
