// A spreadsheet runs a cell that starts with = + - or @. One that expects semicolons also starts
// a cell after each semicolon, tab or line break within our text.
const CELL_START = '(^|[;\\t\\r\\n])';
const BEFORE_FORMULA = `(?=['" ]*[=+\\-@＝＋－＠])`;
const UNESCAPED = new RegExp(CELL_START + BEFORE_FORMULA, 'g');
const ESCAPED = new RegExp(`${CELL_START}'${BEFORE_FORMULA}`, 'g');

/** Keeps a driver's text as text in a spreadsheet. */
export function escapeFormulas(text: string): string {
  return text.replace(UNESCAPED, "$1'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED, '$1');
}
