import { lightFormat } from 'date-fns/lightFormat';

/** The `YYYY-MM-DD` date of an instant, in the phone's time zone. */
export function calendarDateOf(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}
