const SHORTEST_LAP_MS = 10_000;
const LONGEST_LAP_MS = 30 * 60_000;

// Each spelling captures hours, minutes, seconds and the fraction, in that order.
const SPELLINGS = [
  /^()()(\d+)(?:[.,"](\d+))?s?$/, // 118.432
  /^()(\d+)[:'m]([0-5]\d)(?:[.,"s](\d+))?[s"]?$/, // 1:58.432, 1'58"432, 1m58.432s
  /^()(\d+)[:.]([0-5]\d)[:.,](\d{1,3})$/, // 1.58.432, 1:58:432
  /^(\d+):([0-5]?\d):([0-5]\d)(?:[.,](\d+))?$/, // 00:01:58.432
];

function readingOf(text: string, spelling: RegExp): number {
  const [, hours, minutes, seconds, fraction = '0'] = spelling.exec(text) ?? [];
  const wholeSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return wholeSeconds * 1000 + Math.round(Number(`0.${fraction}`) * 1000);
}

/** A lap time as people and timing sheets write it. Null unless it has one believable reading. */
export function parseLapTime(typed: string): number | null {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[’′]/g, "'")
    .replace(/''|”/g, '"')
    .replace('分', 'm')
    .replace('秒', 's')
    .replace(/\s*([ms])\s*/g, '$1')
    .trim();
  const believable = SPELLINGS.map((spelling) => readingOf(text, spelling)).filter(
    (timeMs) => timeMs >= SHORTEST_LAP_MS && timeMs <= LONGEST_LAP_MS,
  );
  return new Set(believable).size === 1 ? believable[0]! : null;
}
