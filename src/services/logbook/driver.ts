import { userRow, type User } from '../../domain/rows';
import type { Transaction } from '../database/database';
import { editRow, getRow, storeRows } from '../database/rows';
import type { Reader } from '../database/schema';

/** Default settings, older than any that the driver chose, so that a synced choice replaces them. */
export function seedDriver(tx: Transaction, displayName: string): Promise<void> {
  return storeRows(tx, 'users', [userRow.parse({ id: tx.userId, displayName, updatedAt: 0 })]);
}

export function loadDriver(reader: Reader): Promise<User> {
  return getRow(reader, 'users', reader.userId);
}

export function editDriver(tx: Transaction, changes: Partial<User>): Promise<void> {
  return editRow(tx, 'users', tx.userId, changes);
}
