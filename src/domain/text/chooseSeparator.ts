/** The comma is last because it also turns up in names and numbers, where the others don't. */
const SEPARATORS = ['\t', ';', ','] as const;

export type Separator = (typeof SEPARATORS)[number];

/** The separator that splits a CSV's header row into the most cells. */
export function chooseSeparator(headerRow: string): Separator {
  const unquoted = headerRow.replace(/"[^"]*"/g, '');
  const cellCount = (separator: Separator): number => unquoted.split(separator).length;
  return SEPARATORS.reduce((best, next) => (cellCount(next) > cellCount(best) ? next : best));
}
