// A bare date parses as midnight UTC, so it is shown in UTC too.
const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
const countFormat = new Intl.NumberFormat('en-GB');

/** `14 Jun 2026` */
export function formatDate(date: string): string {
  return dateFormat.format(Date.parse(date));
}

/** `1,204` */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** `1 lap` or `1,204 laps` */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
