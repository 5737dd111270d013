import { expect, it } from 'vitest';
import { memorySqliteFiles } from '../../../test/phone/sqliteFiles';
import { migrate } from './migrate';

const FIRST = "create table notes (text); insert into notes values ('kept')";
const SECOND = 'alter table notes add column author';

async function fileAfter(migrations) {
  const connection = await memorySqliteFiles().open('test.db');
  await migrate(connection, migrations);
  return connection;
}

it('runs only the migrations that a file has not had', async () => {
  const file = await fileAfter([FIRST]);

  await migrate(file, [FIRST, SECOND]);

  expect(await file.run('select * from notes', [])).toEqual([{ text: 'kept', author: null }]);
});

it('leaves the file as it was when a migration fails halfway', async () => {
  const file = await fileAfter([FIRST]);

  await expect(migrate(file, [FIRST, `${SECOND}; drop table missing`])).rejects.toThrow('missing');

  expect(await file.run('select * from notes', [])).toEqual([{ text: 'kept' }]);
});

it('refuses a file from a newer release', async () => {
  const file = await fileAfter([FIRST, SECOND]);

  await expect(migrate(file, [FIRST])).rejects.toThrow('newer Stintbook');
});
