import type { DateOrder } from '../../src/domain/history/sheet';
import type { JobOptions } from '../../src/domain/longJob';
import type { Database } from '../../src/services/database/database';
import { importHistory } from '../../src/services/history/importHistory';
import { readSheet } from '../../src/services/history/readSheet';
import { fileOf } from '../telemetry/byteSources';

export function sheetFile(...lines: string[]) {
  return fileOf(lines.join('\n'), 'laps.csv');
}

/** Imports a sheet, as a driver who answers the question about dates if it is asked. */
export async function importSheet(
  database: Database,
  lines: string[],
  { answer = 'dayFirst', ...options }: JobOptions & { answer?: DateOrder } = {},
) {
  const { laps, dateOrder } = await readSheet(sheetFile(lines.join('\n')));
  return importHistory(database, { laps, dateOrder: dateOrder ?? answer }, options);
}
