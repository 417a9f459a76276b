import type { Coordinates } from '@/device';

/** About 10 cm. */
const FRACTION_DIGITS = 6;
const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)\s*°?\s*`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}([NS])?[,;\s]+${DEGREES}([EW])?\)?$`,
  'i',
);
const MAP_LINK_PATTERN =
  /(?:@|[?&](?:q|ll|query|coordinate)=)(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i;
/** A Google Maps link to a place has its marker here. Its "@" pair is only the centre of the viewport. */
const PLACE_MARKER_PATTERN = /!3d(-?[\d.]+)!4d(-?[\d.]+)/;

function applyHemisphere(degrees: string | undefined, hemisphere = ''): number {
  return /[SW]/i.test(hemisphere)
    ? -Math.abs(Number(degrees))
    : Number(degrees);
}

/** Reads "51.5, -0.12", "51.5° N, 0.12° W" or a map link that has coordinates. Returns null otherwise. */
export function parseCoordinates(text: string): Coordinates | null {
  const link = PLACE_MARKER_PATTERN.exec(text) ?? MAP_LINK_PATTERN.exec(text);
  const pair = PAIR_PATTERN.exec(link ? `${link[1]},${link[2]}` : text.trim());
  if (!pair) return null;
  const lat = applyHemisphere(pair[1], pair[2]);
  const lng = applyHemisphere(pair[3], pair[4]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng]
    .map((degrees) => Number(degrees.toFixed(FRACTION_DIGITS)))
    .join(', ');
}
