import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { TABLE_NAMES } from '../../src/domain/rows';
import { added, deleted, edited, trackDay } from '../../test/server/changes';
import { describeOnEachStore } from '../../test/server/eachStore';
import { signInTo } from '../../test/server/testServer';
import { PAGE_ROWS } from './pull';

describeOnEachStore('a pull', (server) => {
  const day = trackDay();

  async function driverInSync() {
    const driver = await signInTo(server.app);
    await driver.push(day.all);
    return { driver, cursor: (await driver.pull()).cursor };
  }

  it('returns rows of every table, in the order in which they were pushed', async () => {
    const driver = await signInTo(server.app);
    const childrenFirst = TABLE_NAMES.map((table) =>
      added(table, { id: driver.user.id }),
    ).reverse();

    await driver.push(childrenFirst);

    expect((await driver.pull()).changes).toEqual(childrenFirst);
  });

  it.each([
    ['an id in capitals', added('tracks', { id: randomUUID().toUpperCase() })],
    ['an instant with an offset', added('sessions', { startedAt: '2026-06-14T09:00:00.1+09:00' })],
    ['an early year', added('events', { date: '0026-01-01' })],
    ['any text', added('events', { notes: ` 鈴鹿 🏁 "it's" \\u0000 $1\r\n\t` })],
    ['every digit', added('layouts', { sfLat1: 0.1 + 0.2, sfLon1: 5e-324, lengthM: 1e308 })],
    ['the largest whole number', added('laps', { timeMs: Number.MAX_SAFE_INTEGER })],
    ["a setup's own rows", added('setups', { extras: [{ key: 'Rear "bar"', value: 'null' }] })],
    ['a deleted row', deleted(added('cars'))],
  ])('returns %s exactly as it was sent', async (_what, change) => {
    const driver = await signInTo(server.app);

    await driver.push([change]);

    expect((await driver.pull()).changes).toEqual([change]);
  });

  it('returns only what changed after the cursor', async () => {
    const { driver, cursor } = await driverInSync();
    const edit = edited(day.event, { notes: 'Hot day' });

    await driver.push([edit]);

    expect((await driver.pull(cursor)).changes).toEqual([edit]);
  });

  it('returns a late row from a phone whose clock is behind', async () => {
    const { driver, cursor } = await driverInSync();
    const car = added('cars', { updatedAt: 1 });

    await driver.push([car]);

    expect((await driver.pull(cursor)).changes).toEqual([car]);
  });

  it('finds nothing new after a repeated push', async () => {
    const { driver, cursor } = await driverInSync();

    await driver.push(day.all);

    expect(await driver.pull(cursor)).toEqual({ changes: [], cursor, more: false });
  });

  it('splits a long history into pages that skip and repeat nothing', async () => {
    const driver = await signInTo(server.app);
    const history = [...trackDay({ lapSeconds: Array(PAGE_ROWS).fill(90) }).all, added('cars')];
    await driver.push(history);

    const first = await driver.pull();
    const second = await driver.pull(first.cursor);

    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.changes, ...second.changes]).toEqual(history);
  });

  it("returns none of another driver's rows", async () => {
    await driverInSync();
    const stranger = await signInTo(server.app);
    const car = added('cars');
    await stranger.push([car]);

    expect(await stranger.storedRows()).toEqual([car.row]);
  });

  it.each(['-1', '1.5', 'yesterday', '1e30'])('refuses the cursor %s', async (since) => {
    const driver = await signInTo(server.app);

    expect((await driver.request('GET', `/sync?since=${since}`)).statusCode).toBe(400);
  });
});
