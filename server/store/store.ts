import type { PublicEvent } from '../../src/domain/progress/publicStats';
import type { Rows, TableName } from '../../src/domain/rows';
import type { ShareRequest } from '../../src/domain/wire';

export interface GoogleIdentity {
  sub: string;
  name: string;
  email: string;
}

export interface Account {
  id: string;
  googleSub: string;
  googleName: string;
  email: string;
  slug: string | null;
  isPublic: boolean;
  createdAt: Date;
}

export interface Token {
  hash: string;
  userId: string;
  lastUsedAt: Date;
}

export type Row = Rows[TableName];
export type RowsByTable = Record<TableName, Row[]>;

export interface TableRow {
  table: TableName;
  row: Row;
}

/** `seq` rises with each of one driver's changes, in the order in which they were committed. */
export interface NumberedRow extends TableRow {
  seq: number;
}

export interface PublicLogbook {
  displayName: string;
  events: PublicEvent[];
}

export interface Store {
  /** Finds or makes the account, and keeps Google's latest name and e-mail for it. */
  saveAccount(identity: GoogleIdentity): Promise<Account>;
  account(userId: string): Promise<Account>;
  /** Removes its rows and tokens too. */
  deleteAccount(userId: string): Promise<void>;
  saveShare(userId: string, share: ShareRequest): Promise<'saved' | 'slugInUse'>;

  addToken(token: Token): Promise<void>;
  findToken(hash: string): Promise<Token | null>;
  markTokenUsed(hash: string, usedAt: Date): Promise<void>;
  deleteToken(hash: string): Promise<void>;

  findRows(userId: string, table: TableName, ids: string[]): Promise<Row[]>;
  /**
   * Saves, in one transaction, the rows that are newer than those stored, and returns their
   * indexes. No row may be given twice.
   */
  saveNewer(userId: string, rows: TableRow[]): Promise<number[]>;
  /** The first `limit` rows changed after `seq`, oldest first, from one snapshot. */
  rowsAfter(userId: string, seq: number, limit: number): Promise<NumberedRow[]>;

  exportedRows(userId: string): Promise<RowsByTable>;
  /** Null for a private slug as for an unknown one. */
  publicLogbook(slug: string): Promise<PublicLogbook | null>;

  /** Rejects when the store can't be reached. */
  ping(): Promise<void>;
}
