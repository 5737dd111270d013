import { expect, it } from 'vitest';
import {
  givenEvent,
  givenLayout,
  givenRunningSession,
  givenSession,
} from '../../../test/logbook/logbook';
import {
  answering,
  badgeOf,
  phoneOn,
  reconnect,
  sync,
  trackNamesOn,
  withoutSignal,
  type NetworkedPhone,
} from '../../../test/phone/syncedPhones';
import { createTestApp } from '../../../test/server/testServer';
import { LIMITS } from '../../domain/limits';
import type { PushRequest } from '../../domain/wire';
import { editDriver, loadDriver } from '../logbook/driver';

/** A date that the phone accepts and the server refuses. */
const REFUSED_DATE = '0000-01-01';

function tablesOfEachPush({ network }: NetworkedPhone) {
  return network
    .pushes()
    .map(({ data }) => (JSON.parse(data) as PushRequest).items.map(({ table }) => table));
}

async function phoneThatPushed(lapCount: number) {
  const phone = await phoneOn(createTestApp());
  await withoutSignal(phone, async () =>
    givenSession(phone.database, await givenEvent(phone.database), Array(lapCount).fill(95)),
  );
  await reconnect(phone);
  return phone;
}

it('sends the whole queue in one push, in order', async () => {
  const phone = await phoneThatPushed(2);

  expect(tablesOfEachPush(phone)).toEqual([
    ['tracks', 'layouts', 'events', 'sessions', 'laps', 'laps'],
  ]);
});

it('splits a queue of more items than a push may hold', async () => {
  const phone = await phoneThatPushed(LIMITS.pushItems);

  expect(tablesOfEachPush(phone).map(({ length }) => length)).toEqual([LIMITS.pushItems, 4]);
  expect(badgeOf(phone)).toBe('synced');
});

it('splits a queue by its bytes, not its characters', async () => {
  const phone = await phoneOn(createTestApp());
  const notes = '雨'.repeat(LIMITS.notesLength);
  await withoutSignal(phone, async () => {
    for (let count = 0; count < 300; count += 1) await givenEvent(phone.database, { notes });
  });

  await reconnect(phone);

  expect(phone.network.pushes()).toHaveLength(2);
  expect(badgeOf(phone)).toBe('synced');
});

it('gives a large push time to cross a link of 100 kbit/s', async () => {
  const phone = await phoneThatPushed(2000);

  const { data, timeout } = phone.network.pushes()[0]!;

  expect(timeout).toBeGreaterThan((data.length * 8) / 100);
});

it('still sends an edit that was made during a push', async () => {
  const app = createTestApp();
  const phone = await phoneOn(app);
  await phone.database.write((tx) => editDriver(tx, { displayName: 'Car 4' }));
  const releasePush = await phone.network.holdNextReply();

  await phone.database.write((tx) => editDriver(tx, { displayName: 'Car 42' }));
  releasePush();
  await sync(phone);

  expect(await loadDriver((await phoneOn(app)).database)).toMatchObject({ displayName: 'Car 42' });
});

it('holds back a session that is still recording', async () => {
  const phone = await phoneOn(createTestApp());

  await givenRunningSession(phone.database);
  await sync(phone);

  expect(tablesOfEachPush(phone).flat()).toEqual(['tracks', 'layouts', 'events']);
});

it('shows why the server refused an item', async () => {
  const phone = await phoneOn(createTestApp());

  await givenEvent(phone.database, { date: REFUSED_DATE });
  await sync(phone);

  expect(badgeOf(phone)).toBe('error');
  expect(phone.services.sync.store.getState().queue.refusal).toBe('date: There is no year 0000');
});

it('lets later changes past a refused item', async () => {
  const app = createTestApp();
  const phone = await phoneOn(app);
  await givenEvent(phone.database, { date: REFUSED_DATE });
  await sync(phone);

  await givenLayout(phone.database, { trackName: 'Heron Park' });
  await sync(phone);

  expect(await trackNamesOn(await phoneOn(app))).toContain('Heron Park');
});

it.each([
  [400, 'error'],
  [413, 'error'],
  [408, 'pending'],
  [429, 'pending'],
  [503, 'pending'],
])('takes a push answered with %i as %s', async (status, badge) => {
  const phone = await phoneOn(createTestApp());
  phone.network.link = answering(status);

  await givenLayout(phone.database);
  await sync(phone);

  expect(badgeOf(phone)).toBe(badge);
});

it('tries a refused item again', async () => {
  const phone = await phoneOn(createTestApp());
  phone.network.link = answering(400);
  await givenLayout(phone.database);
  await sync(phone);

  phone.network.repair();
  await sync(phone);

  expect(badgeOf(phone)).toBe('synced');
});
