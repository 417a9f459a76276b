import { boolean, number, object, string, type InferType } from 'yup';

import { i18n } from '@/locales/i18n';
import type { Venue, VenueCreate } from '@/services/api/generated';

import { buildNameSchema, buildTextSchema } from '../validation';
import { formatCoordinates, parseCoordinates } from './coordinates';

export const RADIUS_RANGE_M = { min: 10, max: 10_000 };
const DEFAULT_RADIUS_M = 150;

function getCoordinatesError(text: string): string | null {
  if (text.trim() === '')
    return i18n.t('staffing:validation.coordinatesRequired');
  const position = parseCoordinates(text);
  if (!position) return i18n.t('staffing:validation.coordinatesInvalid');
  return position.lat === 0 && position.lng === 0
    ? i18n.t('staffing:validation.coordinatesZero')
    : null;
}

const getRadiusError = () =>
  i18n.t('staffing:validation.radius', RADIUS_RANGE_M);

export const venueSchema = object({
  name: buildNameSchema(120),
  address: buildTextSchema(300),
  entryInstructions: buildTextSchema(1000),
  coordinates: string()
    .defined()
    .test('isPosition', (text, { createError }) => {
      const message = getCoordinatesError(text);
      return message === null || createError({ message });
    }),
  radiusM: number()
    .required()
    .min(RADIUS_RANGE_M.min, getRadiusError)
    .max(RADIUS_RANGE_M.max, getRadiusError),
  weakGps: boolean().required(),
  timeZone: string().required(),
});

export type VenueValues = InferType<typeof venueSchema>;

export function toVenueValues(
  venue: Venue | undefined,
  defaultTimeZone: string,
): VenueValues {
  return {
    name: venue?.name ?? '',
    address: venue?.address ?? '',
    entryInstructions: venue?.entryInstructions ?? '',
    coordinates: venue ? formatCoordinates(venue) : '',
    radiusM: venue?.radiusM ?? DEFAULT_RADIUS_M,
    weakGps: venue?.weakGps ?? false,
    timeZone: venue?.timeZone ?? defaultTimeZone,
  };
}

export function toVenueBody({
  coordinates,
  ...values
}: VenueValues): VenueCreate {
  const position = parseCoordinates(coordinates);
  if (!position) {
    throw new Error(`coordinates must pass venueSchema: "${coordinates}"`);
  }
  return { ...values, ...position };
}
