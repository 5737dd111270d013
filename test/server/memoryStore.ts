import { randomUUID } from 'node:crypto';
import { SignedOut } from '../../server/refusals';
import type { Account, NumberedRow, Store, Token } from '../../server/store/store';
import { exportedRowsOf, publicLogbookOf } from './memoryShownRows';

interface Driver {
  account: Account;
  /** By `table/id`, in the order of their `seq`. */
  rows: Map<string, NumberedRow>;
  lastSeq: number;
}

/** Stands in for PostgreSQL. The server's suite runs against both. */
export function createMemoryStore(): Store {
  const drivers = new Map<string, Driver>();
  const tokens = new Map<string, Token>();

  function driverWith(userId: string) {
    const driver = drivers.get(userId);
    if (!driver) throw new SignedOut();
    return driver;
  }

  function findDriver(matches: (account: Account) => boolean) {
    return [...drivers.values()].find(({ account }) => matches(account));
  }

  function addDriver(googleSub: string) {
    const blank = { googleName: '', email: '', slug: null, isPublic: false };
    const account = { id: randomUUID(), googleSub, ...blank, createdAt: new Date() };
    const driver: Driver = { account, rows: new Map(), lastSeq: 0 };
    drivers.set(account.id, driver);
    return driver;
  }

  return {
    async saveAccount({ sub, name, email }) {
      const driver = findDriver(({ googleSub }) => googleSub === sub) ?? addDriver(sub);
      driver.account = { ...driver.account, googleName: name, email };
      return driver.account;
    },

    account: async (userId) => driverWith(userId).account,

    async deleteAccount(userId) {
      drivers.delete(userId);
      for (const token of tokens.values()) if (token.userId === userId) tokens.delete(token.hash);
    },

    async saveShare(userId, share) {
      if (findDriver(({ id, slug }) => slug === share.slug && id !== userId)) return 'slugInUse';
      const driver = driverWith(userId);
      driver.account = { ...driver.account, ...share };
      return 'saved';
    },

    async addToken(token) {
      tokens.set(token.hash, token);
    },

    findToken: async (hash) => tokens.get(hash) ?? null,

    async markTokenUsed(hash, lastUsedAt) {
      const token = tokens.get(hash);
      if (token) tokens.set(hash, { ...token, lastUsedAt });
    },

    async deleteToken(hash) {
      tokens.delete(hash);
    },

    async findRows(userId, table, ids) {
      const { rows } = driverWith(userId);
      return ids.flatMap((id) => rows.get(`${table}/${id}`)?.row ?? []);
    },

    async saveNewer(userId, rows) {
      const driver = driverWith(userId);
      const savedIndexes: number[] = [];
      for (const [index, { table, row }] of rows.entries()) {
        const key = `${table}/${row.id}`;
        const stored = driver.rows.get(key);
        if (stored && stored.row.updatedAt >= row.updatedAt) continue;

        driver.lastSeq += 1;
        // Deleting first moves the key to the end of the map.
        driver.rows.delete(key);
        driver.rows.set(key, { table, row, seq: driver.lastSeq });
        savedIndexes.push(index);
      }
      return savedIndexes;
    },

    async rowsAfter(userId, seq, limit) {
      return [...driverWith(userId).rows.values()].filter((row) => row.seq > seq).slice(0, limit);
    },

    exportedRows: async (userId) => exportedRowsOf([...driverWith(userId).rows.values()]),

    async publicLogbook(slug) {
      const driver = findDriver((account) => account.slug === slug && account.isPublic);
      if (!driver) return null;
      return publicLogbookOf([...driver.rows.values()], driver.account.googleName);
    },

    async ping() {},
  };
}
