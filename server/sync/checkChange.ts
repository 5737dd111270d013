import { z } from 'zod';
import { rowSchemas, TABLE_NAMES, type TableName } from '../../src/domain/rows';
import { epochMs, id } from '../../src/domain/rows/fields';
import { change } from '../../src/domain/wire';
import { firstProblem } from '../refusals';
import type { Row } from '../store/store';

export interface CheckedChange {
  table: TableName;
  rowId: string;
  updatedAt: number;
  isDelete: boolean;
  /** Null for a delete that came without a whole row. */
  row: Row | null;
}

interface Refusal {
  error: string;
}

/** A delete's `updatedAt` may become its `deletedAt`, whose year has four digits. */
const LAST_INSTANT_MS = Date.parse('9999-12-31T23:59:59.999Z');

const envelope = change.extend({
  table: z.enum(TABLE_NAMES),
  rowId: id,
  updatedAt: epochMs.max(LAST_INSTANT_MS),
});

const DATE_FIELD = /^date$|On$|At$/;

/** What the row schemas allow but PostgreSQL would fail the whole push over. */
function storageProblem(row: Record<string, unknown>): string | null {
  for (const field in row) {
    const value = row[field];
    if (typeof value === 'string' && value.startsWith('0000-') && DATE_FIELD.test(field)) {
      return `${field}: There is no year 0000`;
    }
  }
  return null;
}

function checkRow(table: TableName, fields: object): { row: Row } | Refusal {
  const parsed = rowSchemas[table].safeParse(fields);
  if (!parsed.success) return { error: firstProblem(parsed.error) };
  const error = storageProblem(parsed.data);
  return error ? { error } : { row: parsed.data };
}

export function checkChange(item: unknown, userId: string): CheckedChange | Refusal {
  const parsed = envelope.safeParse(item);
  if (!parsed.success) return { error: firstProblem(parsed.error) };

  const { table, rowId, op, updatedAt, row } = parsed.data;
  if (table === 'users' && rowId !== userId) return { error: 'rowId: Must be your own user id' };

  const isDelete = op === 'delete';
  const checked = checkRow(table, Object.assign({}, row, { id: rowId, updatedAt }));
  if ('row' in checked) return { table, rowId, updatedAt, isDelete, row: checked.row };
  return isDelete ? { table, rowId, updatedAt, isDelete, row: null } : checked;
}
