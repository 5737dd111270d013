import { expect, it } from 'vitest';
import { PAGE_ROWS } from '../../../server/sync/pull';
import { driveLaps } from '../../../test/laps/driving';
import { givenEvent, givenSession } from '../../../test/logbook/logbook';
import {
  answering,
  deadLink,
  linkTo,
  phoneOn,
  reconnect,
  rowsWrittenBy,
  sync,
  trackNamesOn,
  withoutSignal,
} from '../../../test/phone/syncedPhones';
import { trackDay } from '../../../test/server/changes';
import { createTestApp, signInTo } from '../../../test/server/testServer';
import { deleteEvent } from '../logbook/deleting';
import { editDriver, loadDriver } from '../logbook/driver';
import { listLaps } from '../logbook/laps';
import { loadTrace } from '../logbook/traces';

async function twoPhonesWithAnEvent() {
  const app = createTestApp();
  const [phone, otherPhone] = [await phoneOn(app), await phoneOn(app)];
  const eventId = await givenEvent(phone.database);
  await sync(phone, otherPhone);
  return { phone, otherPhone, eventId };
}

async function phoneTwoPagesBehind() {
  const app = createTestApp();
  const phone = await phoneOn(app, 'driver');
  const day = trackDay({ lapSeconds: Array(PAGE_ROWS).fill(95) });
  await (await signInTo(app, 'driver')).push(day.all);
  return { app, phone, sessionId: day.session.rowId };
}

it('collects every page', async () => {
  const { phone, sessionId } = await phoneTwoPagesBehind();

  await sync(phone);

  expect(await listLaps(phone.database, sessionId)).toHaveLength(PAGE_ROWS);
});

it('saves nothing from a pull that is cut off after its first page', async () => {
  const { app, phone } = await phoneTwoPagesBehind();
  phone.network.link = (request) =>
    request.url === '/sync?since=0' ? linkTo(app)(request) : deadLink(request);

  await sync(phone);

  expect(await trackNamesOn(phone)).toEqual([]);
});

it('never moves past a row that this version can’t read', async () => {
  const phone = await phoneOn(createTestApp());
  const change = { table: 'trophies', rowId: '1', op: 'upsert', updatedAt: 1, row: {} };
  phone.network.link = answering(200, { changes: [change], cursor: 1, more: false });

  await sync(phone, phone);

  expect(phone.services.sync.store.getState().problem).toBe('unreadable');
  expect(phone.network.sent.at(-1)?.url).toBe('/sync?since=0');
});

it('writes nothing when there is nothing new', async () => {
  const { phone } = await twoPhonesWithAnEvent();
  const writtenBefore = await rowsWrittenBy(phone);

  await sync(phone);

  expect(await rowsWrittenBy(phone)).toBe(writtenBefore);
});

it('has no screen read again when the phone’s own changes come back', async () => {
  const phone = await phoneOn(createTestApp());
  await withoutSignal(phone, () => givenEvent(phone.database));
  let rereads = 0;
  phone.database.onWrite(() => (rereads += 1));

  await reconnect(phone);

  expect(rereads).toBe(0);
});

it('settles a tie on the edit that reached the server first', async () => {
  const { phone, otherPhone } = await twoPhonesWithAnEvent();
  await withoutSignal(phone, () =>
    phone.database.write((tx) => editDriver(tx, { displayName: 'Second' })),
  );
  await otherPhone.database.write((tx) => editDriver(tx, { displayName: 'First' }));
  await sync(otherPhone);

  await reconnect(phone);

  expect(await loadDriver(phone.database)).toMatchObject({ displayName: 'First' });
});

it('erases the trace of a session that another phone deleted', async () => {
  const { phone, otherPhone, eventId } = await twoPhonesWithAnEvent();
  const sessionId = await givenSession(phone.database, eventId, driveLaps([90]));
  await sync(phone, otherPhone);

  await otherPhone.database.write((tx) => deleteEvent(tx, eventId));
  await sync(otherPhone, phone);

  expect(await loadTrace(phone.database, sessionId)).toBeNull();
});

it('keeps the trace of a session that the deleting phone never saw', async () => {
  const { phone, otherPhone, eventId } = await twoPhonesWithAnEvent();
  const sessionId = await withoutSignal(phone, () =>
    givenSession(phone.database, eventId, driveLaps([90])),
  );

  await otherPhone.database.write((tx) => deleteEvent(tx, eventId));
  await sync(otherPhone);
  await reconnect(phone);

  expect(await loadTrace(phone.database, sessionId)).not.toBeNull();
});
