/** Few enough rows for one statement's limit on values, and for the UI to draw between them. */
const BATCH_ROWS = 250;

export function* inBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_ROWS) {
    yield items.slice(start, start + BATCH_ROWS);
  }
}
