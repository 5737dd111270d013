import type { Pool } from 'pg';
import type { Store, Token } from '../store';

type TokenQueries = Pick<Store, 'addToken' | 'findToken' | 'markTokenUsed' | 'deleteToken'>;

export function tokenQueries(pool: Pool): TokenQueries {
  return {
    async addToken({ hash, userId, lastUsedAt }) {
      const sql = 'insert into tokens (hash, user_id, last_used_at) values ($1, $2, $3)';
      await pool.query(sql, [hash, userId, lastUsedAt]);
    },

    async findToken(hash) {
      const { rows } = await pool.query<Token>(
        'select hash, user_id as "userId", last_used_at as "lastUsedAt" from tokens where hash = $1',
        [hash],
      );
      return rows[0] ?? null;
    },

    async markTokenUsed(hash, usedAt) {
      await pool.query('update tokens set last_used_at = $2 where hash = $1', [hash, usedAt]);
    },

    async deleteToken(hash) {
      await pool.query('delete from tokens where hash = $1', [hash]);
    },
  };
}
