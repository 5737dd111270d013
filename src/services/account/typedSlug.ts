const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
/** The last is what a Japanese keyboard's hyphen key types. */
const SEPARATORS = /\s*[\s._‐‑–—−ー-]\s*/g;

/** The slug that a driver means by "Fast Lane", "@fast_lane" or a pasted link. It may be invalid. */
export function slugOfTyped(typed: string): string {
  return typed
    .normalize('NFKD')
    .trim()
    .toLowerCase()
    .replace(/^.*\/public\/|^@|\/$/g, '')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(SEPARATORS, '-');
}
