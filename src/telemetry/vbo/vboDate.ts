import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { BuiltTrace } from '../../domain/traces/TraceBuilder';
import type { VboHeader } from './vboHeader';

const STAMP = /(\d\d?)[/.-](\d\d?)[/.-](\d{4})\s*(?:@|at)?\s*(\d\d?):\s?(\d\d?)/;
const DATE_IN_NAME = /\d{4}-\d\d-\d\d/;
/** How far a place's clocks can be from the time that its longitude suggests. */
const ZONE_DOUBT_MS = 3 * millisecondsInHour;

/** Rows hold only the UTC time of day, so the day has to come from the opening line or the name. */
export function vboStartMs(
  { openingLine, writer }: VboHeader,
  fileName: string,
  { trace, firstFixMs }: BuiltTrace,
): number {
  const zoneMs = (trace.lon[0]! / 15) * millisecondsInHour;
  const nearest = (epochMs: number): number =>
    firstFixMs + Math.round((epochMs - firstFixMs) / millisecondsInDay) * millisecondsInDay;

  const stampMs = parseStampMs(openingLine);
  if (stampMs > 0 && writer.stamp === 'utcStart') return nearest(stampMs);
  if (stampMs > 0 && writer.stamp === 'localStart') return nearest(stampMs - zoneMs);

  const namedNoonMs = Date.parse(`${DATE_IN_NAME.exec(fileName)?.[0]}T12:00:00Z`);
  if (namedNoonMs > 0) return nearest(namedNoonMs - zoneMs);
  // A drive comes before its export.
  return nearest(stampMs - zoneMs + ZONE_DOUBT_MS - millisecondsInDay / 2);
}

function parseStampMs(openingLine: string): number {
  const parts = STAMP.exec(openingLine)?.map(Number);
  if (!parts) return NaN;
  const [, day, month, year, hours, minutes] = parts;
  return month! > 12 ? NaN : Date.UTC(year!, month! - 1, day, hours, minutes);
}
