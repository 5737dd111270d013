import { HEADINGS, UNDRIVEN, VAGUE_HEADINGS, type Field } from './headings';
import { plainText } from './plainText';
import { REQUIRED_FIELDS, type RequiredField } from './sheet';

/** Which cell of a row holds each field. */
export type Columns = Partial<Record<Field, number>>;

function keyOf(heading: string): string {
  return plainText(heading)
    .replace(/#|\b(no|nr)\b/g, 'number')
    .replace(/[\s!-/:-@[-`・]/g, '')
    .replace(/(name|名)$/, '')
    .replace(/^(session|stint|run)number$/, '$1');
}

/** A heading goes by its whole text, and by that without a remark such as `(m:ss)`. */
function keysOf(heading: string): string[] {
  return [keyOf(heading), keyOf(heading.replace(/[([（].*/, ''))];
}

function namesOf(headings: Partial<Record<Field, string>>): { field: Field; name: string }[] {
  return Object.entries(headings).flatMap(([field, list]) =>
    list.split(',').map((heading) => ({ field: field as Field, name: keyOf(heading) })),
  );
}

/** Makes a function that finds the fields among a row's cells, if it is the row of headings. */
export function createColumnFinder(): (cells: readonly string[]) => Columns {
  const names = namesOf(HEADINGS);
  const endings = names.filter(({ field }) => REQUIRED_FIELDS.some((each) => each === field));
  const vagueNames = namesOf(VAGUE_HEADINGS);

  return (cells) => {
    const columns: Columns = {};
    let unclaimed = cells.flatMap((cell, index) =>
      cell && !UNDRIVEN.test(cell) ? { index, keys: keysOf(cell) } : [],
    );

    function claim(field: Field, matches: (key: string) => boolean): void {
      const heading = field in columns ? null : unclaimed.find(({ keys }) => keys.some(matches));
      if (!heading) return;
      columns[field] = heading.index;
      unclaimed = unclaimed.filter((other) => other !== heading);
    }

    for (const { field, name } of names) claim(field, (key) => key === name);
    for (const { field, name } of endings) claim(field, (key) => key.endsWith(name));
    for (const { field, name } of vagueNames) claim(field, (key) => key === name);
    return columns;
  };
}

export function missingFields(columns: Columns): RequiredField[] {
  const found = { ...columns, lapTime: columns.lapTime ?? columns.lapTimeMs };
  return REQUIRED_FIELDS.filter((field) => found[field] === undefined);
}
