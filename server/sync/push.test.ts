import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/domain/limits';
import { added, deleted, edited, pushOf } from '../../test/server/changes';
import { describeOnEachStore } from '../../test/server/eachStore';
import { signInTo } from '../../test/server/testServer';

const track = added('tracks');
const renamed = edited(track, { name: 'Heron Ring' });
const event = added('events', { notes: 'Brake later' });

describeOnEachStore('a push', (server) => {
  async function driverWith(...changes: object[]) {
    const driver = await signInTo(server.app);
    await driver.push(changes);
    return driver;
  }

  it('replaces a row with a newer one', async () => {
    const driver = await driverWith(track);

    expect(await driver.push([renamed])).toEqual(['ok']);
    expect(await driver.storedRows()).toEqual([renamed.row]);
  });

  it.each([
    ['an older one', track],
    ['one of the same age', edited(track, { name: 'Heron Hill' })],
  ])('keeps its row over %s', async (_age, rival) => {
    const driver = await driverWith(renamed);

    expect(await driver.push([rival])).toEqual(['stale']);
    expect(await driver.storedRows()).toEqual([renamed.row]);
  });

  it('keeps the newest version of a row that it names several times', async () => {
    const driver = await driverWith(track, renamed, renamed, track);

    expect(await driver.storedRows()).toEqual([renamed.row]);
  });

  it('answers each item under its own id', async () => {
    const driver = await driverWith(track);
    const items = [
      { ...track, id: 'a' },
      { ...event, id: 7 },
    ];

    const reply = await driver.request('POST', '/sync', { items });

    expect(reply.json().results).toEqual([
      { id: 'a', status: 'stale' },
      { id: 7, status: 'ok' },
    ]);
  });

  it("takes a row's id and age from its envelope", async () => {
    const driver = await driverWith({
      ...track,
      row: { ...track.row, id: randomUUID(), updatedAt: 5 },
    });

    expect(await driver.storedRows()).toEqual([track.row]);
  });

  it('accepts a row without its optional fields', async () => {
    const row = { sessionId: randomUUID(), number: 1, timeMs: 90_000, valid: true };
    const lap = added('laps', row);

    const driver = await driverWith({ ...lap, row });

    expect(await driver.storedRows()).toEqual([lap.row]);
  });

  it('stores no trace or video address', async () => {
    const session = added('sessions');
    const row = { ...session.row, videoLocalUri: 'file:///lap.mp4', trace: [{ lat: 1, lon: 2 }] };

    const driver = await driverWith({ ...session, row });

    expect(await driver.storedRows()).toEqual([session.row]);
  });

  it.each([
    ['edit', renamed],
    ['delete', { ...deleted(track), row: undefined }],
  ])("can't %s another driver's row", async (_verb, change) => {
    const owner = await driverWith(track);

    await driverWith(change);

    expect(await owner.storedRows()).toEqual([track.row]);
  });

  describe('that deletes', () => {
    const rowlessDelete = { ...deleted(event), updatedAt: Date.UTC(2026, 6), row: undefined };
    const deletedEvent = {
      ...event.row,
      notes: '',
      updatedAt: rowlessDelete.updatedAt,
      deletedAt: '2026-07-01T00:00:00.000Z',
    };

    it.each([
      ['no row', undefined],
      ['part of a row', { id: event.rowId }],
      ['a row without deletedAt', event.row],
    ])('marks the row and blanks its notes when sent %s', async (_what, row) => {
      const driver = await driverWith(event);

      await driver.push([{ ...rowlessDelete, row }]);

      expect(await driver.storedRows()).toEqual([deletedEvent]);
    });

    it('finds a row that was added earlier in the same push', async () => {
      const driver = await driverWith(event, rowlessDelete);

      expect(await driver.storedRows()).toEqual([deletedEvent]);
    });

    it('has nothing to do for a row that only another driver holds', async () => {
      await driverWith(event);
      const stranger = await driverWith();

      expect(await stranger.push([rowlessDelete])).toEqual(['stale']);
      expect(await stranger.storedRows()).toEqual([]);
    });

    it('loses to a later edit', async () => {
      const laterEdit = edited(renamed, { name: 'Heron Hill' });
      const driver = await driverWith(deleted(track));

      await driver.push([laterEdit]);

      expect(await driver.storedRows()).toEqual([laterEdit.row]);
    });
  });

  it.each([
    ['a NUL character', 'a\0b'],
    ['half an emoji', `a${'🏁'.slice(0, 1)}b`],
  ])('drops %s from text', async (_what, name) => {
    const driver = await signInTo(server.app);

    await driver.push([edited(added('tracks'), { name })]);

    expect((await driver.pull()).changes).toMatchObject([{ row: { name: 'ab' } }]);
  });

  describe('with a bad item', () => {
    it.each([
      ['an event in year 0000', added('events', { date: '0000-01-01' })],
      ['a part measured in year 0000', added('consumables', { measuredOn: '0000-01-01' })],
      ['30 February', edited(event, { date: '2026-02-30' })],
      ['a lap number past 32 bits', edited(added('laps'), { number: 2 ** 31 })],
      ['notes past the limit', edited(event, { notes: 'x'.repeat(LIMITS.notesLength + 1) })],
      ['an unknown table', { ...event, table: 'tracePoints' }],
      ['an unknown op', { ...event, op: 'merge' }],
      ['an id that is no UUID', { ...event, rowId: '1' }],
      ['a fraction of a millisecond', { ...event, updatedAt: 1.5 }],
      ['a delete after year 9999', { ...event, op: 'delete', updatedAt: Number.MAX_SAFE_INTEGER }],
      ['an upsert without a row', { ...event, row: null }],
      ["another driver's settings", added('users')],
    ])('refuses only the item with %s', async (_fault, bad) => {
      const driver = await driverWith();

      expect(await driver.push([track, bad, added('laps')])).toEqual(['ok', 'error', 'ok']);
    });

    it('names the field at fault', async () => {
      const driver = await driverWith();

      const reply = await driver.request(
        'POST',
        '/sync',
        pushOf([edited(event, { date: 'June' })]),
      );

      expect(reply.json().results[0].error).toMatch(/^date: /);
    });
  });

  it.each([
    ['20000 items', 400, Array(LIMITS.pushItems + 1).fill({})],
    ['16 MB', 413, [{ row: 'x'.repeat(LIMITS.pushBytes) }]],
  ])('is refused past %s, and told the limit', async (limit, status, changes) => {
    const driver = await driverWith();

    const reply = await driver.request('POST', '/sync', pushOf(changes));

    expect([reply.statusCode, reply.json().error]).toEqual([
      status,
      expect.stringContaining(limit),
    ]);
  });
});
