import { lightFormat } from 'date-fns/lightFormat';

/** The `YYYY-MM-DD` date of an instant, in the phone's time zone. */
export function calendarDateOf(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Noon on a `YYYY-MM-DD` date in the phone's time zone, in epoch ms. */
export function middayOf(date: string): number {
  return new Date(`${date}T12:00:00`).getTime();
}
