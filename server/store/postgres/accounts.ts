import { DatabaseError, type Pool } from 'pg';
import { SignedOut } from '../../refusals';
import type { Account, Store } from '../store';

type AccountQueries = Pick<Store, 'saveAccount' | 'account' | 'deleteAccount' | 'saveShare'>;

const ACCOUNT_COLUMNS = `id, google_sub as "googleSub", google_name as "googleName", email, slug,
  is_public as "isPublic", created_at as "createdAt"`;

export function accountQueries(pool: Pool): AccountQueries {
  return {
    async saveAccount({ sub, name, email }) {
      const { rows } = await pool.query<Account>(
        `insert into accounts (google_sub, google_name, email) values ($1, $2, $3)
         on conflict (google_sub) do update set google_name = $2, email = $3
         returning ${ACCOUNT_COLUMNS}`,
        [sub, name, email],
      );
      return rows[0]!;
    },

    async account(userId) {
      const sql = `select ${ACCOUNT_COLUMNS} from accounts where id = $1`;
      const [account] = (await pool.query<Account>(sql, [userId])).rows;
      if (!account) throw new SignedOut();
      return account;
    },

    async deleteAccount(userId) {
      await pool.query('delete from accounts where id = $1', [userId]);
    },

    async saveShare(userId, { slug, isPublic }) {
      const sql = 'update accounts set slug = $2, is_public = $3 where id = $1';
      try {
        await pool.query(sql, [userId, slug, isPublic]);
        return 'saved';
      } catch (error) {
        const isTaken = error instanceof DatabaseError && error.constraint === 'slug_is_unique';
        if (isTaken) return 'slugInUse';
        throw error;
      }
    },
  };
}
