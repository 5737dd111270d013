const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** A number as people type it (`32.5`, `32,5`, `−1.5`, `３２．５`), or null for anything else. */
export function parseDecimal(typed: string): number | null {
  const plain = typed.normalize('NFKC').trim().replace(/^[−–]/, '-').replace(',', '.');
  return DECIMAL.test(plain) ? Number(plain) : null;
}
