import { array, boolean, object, string, type InferType } from 'yup';

import type { Position, PositionRequirements } from '@/services/api/generated';

import {
  buildNameSchema,
  MAX_ROLE_LENGTH,
  rateCentsSchema,
} from '../validation';

export const positionSchema = object({
  name: buildNameSchema(MAX_ROLE_LENGTH),
  defaultRateCents: rateCentsSchema,
  isOpenToAll: boolean().required(),
  certificationNames: array(string().required()).required(),
  moduleIds: array(string().required()).required(),
});

export type ValidPositionValues = InferType<typeof positionSchema>;

/** `defaultRateCents` is null until it has been entered. */
export type PositionValues = Omit<ValidPositionValues, 'defaultRateCents'> & {
  defaultRateCents: number | null;
};

export function toPositionValues(
  position?: Position,
  requirements?: PositionRequirements,
): PositionValues {
  return {
    name: position?.name ?? '',
    defaultRateCents: position?.defaultRateCents ?? null,
    isOpenToAll: position?.isOpenToAll ?? true,
    certificationNames: requirements?.certificationNames ?? [],
    moduleIds: requirements?.modules.map(({ id }) => id) ?? [],
  };
}
