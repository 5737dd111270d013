const KINDS = ['track', 'layout', 'car', 'mod', 'part', 'event', 'session'] as const;

/** The same id on every phone. Its end is left free, since a lap's id puts its number there. */
export function demoId(kind: (typeof KINDS)[number], number: number): string {
  const start = String(number).padStart(8, '0');
  return `${start}-de0${KINDS.indexOf(kind)}-4000-8000-ffffffffffff`;
}

export const MX5 = demoId('car', 0);
export const GR86 = demoId('car', 1);
