import { columnsOf, type TableName } from '../../../src/domain/rows';

export function quotedColumns(table: TableName): string[] {
  return columnsOf(table).map((column) => `"${column}"`);
}

/** SQL for one of the table's rows as a phone knows it, without the server's own columns. */
export function rowAsJson(table: TableName): string {
  const pairs = columnsOf(table).map((column) => `'${column}', "${column}"`);
  return `json_build_object(${pairs.join(', ')})`;
}
