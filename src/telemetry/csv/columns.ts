const UNIT_IN_BRACKETS = /^(.*?)[([]([^)\]]*)[)\]]/;
const UNIT_AFTER_BAR = /^(.*?)\|([^|]*)/;
const UNIT_AS_LAST_WORD = /^(.+)[\s_](m?s|secs?|deg|degrees|km\/?h|kph|mph|m[/p]s|knots|kts)$/;
const LONGEST_LABEL = 100;

export interface Column {
  index: number;
  name: string;
  unit: string;
  /** The sensor that RaceChrono or TrackAddict took it from, or ''. */
  source: string;
}

/** `GPS_Speed`, `gps speed` and `GPS Speed` are all `gpsspeed`. */
export function plainName(label: string): string {
  return label.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function tidy(label = ''): string {
  return label.slice(0, LONGEST_LABEL).normalize('NFKC').trim().toLowerCase();
}

/** From a header row and, where the file has them, the rows of units and sources under it. */
export function describeColumns(
  labels: readonly string[],
  units: readonly string[] = [],
  sources: readonly string[] = [],
): Column[] {
  return labels.map((cell, index) => {
    const [label = '', source] = tidy(cell).split(' *');
    const [, name = label, unit] =
      UNIT_AFTER_BAR.exec(label) ??
      UNIT_IN_BRACKETS.exec(label) ??
      UNIT_AS_LAST_WORD.exec(label) ??
      [];
    return {
      index,
      name: plainName(name),
      unit: tidy(unit ?? units[index]),
      source: tidy(source ?? sources[index]),
    };
  });
}

/** In the order of `names`. Of several with one name, those from the GPS receiver come first. */
export function columnsNamed(columns: readonly Column[], names: readonly string[]): Column[] {
  const isFromGps = ({ source }: Column): boolean => source === '' || source.includes('gps');
  return names.flatMap((name) => {
    const named = columns.filter((column) => column.name === name);
    return [...named.filter(isFromGps), ...named.filter((column) => !isFromGps(column))];
  });
}
