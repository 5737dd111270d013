import { lightFormat } from 'date-fns/lightFormat';

/** The `YYYY-MM-DD` date of an instant, in the phone's time zone. */
export function calendarDateOf(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The `YYYY-MM-DD` date of an instant in UTC. It undoes `Date.parse` of a date. */
export function utcDateOf(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Noon on a `YYYY-MM-DD` date in the phone's time zone, in epoch ms. */
export function middayOf(date: string): number {
  return new Date(`${date}T12:00:00`).getTime();
}
