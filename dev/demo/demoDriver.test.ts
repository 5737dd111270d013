import { beforeAll, describe, expect, it, vi } from 'vitest';
import { editRow, getRow } from '../../src/services/database/rows';
import type { Reader } from '../../src/services/database/schema';
import { listDueParts } from '../../src/services/garage/parts';
import { deleteEvent } from '../../src/services/logbook/deleting';
import { listNewestEvents, loadEvent } from '../../src/services/logbook/events';
import { loadTrace } from '../../src/services/logbook/traces';
import {
  badgeOf,
  newPhoneOn,
  phoneOn,
  reconnect,
  setSignal,
  signInAs,
  sync,
  trackNamesOn,
} from '../../test/phone/syncedPhones';
import type { TestPhone } from '../../test/phone/testPhone';
import { createTestApp } from '../../test/server/testServer';
import { watchForDemoDriver } from './demoDriver';
import { fillLogbook } from './fillLogbook';
import { demoId } from './ids';

const [EDITED_EVENT, DELETED_EVENT] = [demoId('event', 1), demoId('event', 2)];
const [OLDEST_SESSION, LOGGER_SESSION] = [demoId('session', 0), demoId('session', 32)];

function eventsIn(reader: Reader) {
  return listNewestEvents(reader, 100);
}

async function devPhoneOn(app: ReturnType<typeof createTestApp>, login: string) {
  const phone = await newPhoneOn(app);
  watchForDemoDriver(phone.services);
  await signInAs(phone, login);
  return phone;
}

/** The oldest season and the parts come last. A second phone gets the parts sooner, by sync. */
async function isFilled(reader: Reader) {
  const hasParts = (await listDueParts(reader)).length > 0;
  return hasParts && (await loadTrace(reader, OLDEST_SESSION)) !== null;
}

async function demoPhoneOn(app: ReturnType<typeof createTestApp>) {
  const phone = await devPhoneOn(app, 'demo-driver');
  await vi.waitUntil(() => isFilled(phone.database), 50_000);
  await sync(phone);
  return phone;
}

async function editOneEventAndDeleteAnother(phone: TestPhone) {
  await phone.database.write(async (tx) => {
    await editRow(tx, 'events', EDITED_EVENT, { notes: 'My own note' });
    await deleteEvent(tx, DELETED_EVENT);
  });
  await sync(phone);
}

it('leaves any other driver with an empty logbook', async () => {
  const phone = await devPhoneOn(createTestApp(), 'test-driver');
  await sync(phone);

  expect(await trackNamesOn(phone)).toEqual([]);
});

describe('a second phone that signs in as the demo driver', () => {
  let first: TestPhone;
  let second: TestPhone;

  beforeAll(async () => {
    const app = createTestApp();
    first = await demoPhoneOn(app);
    await editOneEventAndDeleteAnother(first);
    second = await demoPhoneOn(app);
  });

  it('has the same events, with the same laps, as the first', async () => {
    expect(await eventsIn(second.database)).toEqual(await eventsIn(first.database));
  });

  it('has the traces too', async () => {
    const trace = await loadTrace(first.database, LOGGER_SESSION);

    expect((await loadTrace(second.database, LOGGER_SESSION))!.lat).toEqual(trace!.lat);
  });

  it('has nothing left to send', () => {
    expect(badgeOf(second)).toBe('synced');
  });
});

describe('a phone that fills its logbook a year later, before it has pulled', () => {
  let first: TestPhone;
  let late: TestPhone;

  beforeAll(async () => {
    const app = createTestApp();
    late = await phoneOn(app, 'demo-driver');
    setSignal(late, false);
    first = await demoPhoneOn(app);
    await editOneEventAndDeleteAnother(first);

    late.device.clock.set(Date.parse('2028-05-15'));
    await fillLogbook(late.database, '2028-05-15');
    await reconnect(late);
    await sync(first);
  });

  it('undoes no edit', async () => {
    expect((await getRow(first.database, 'events', EDITED_EVENT)).notes).toBe('My own note');
  });

  it('brings back no deleted event', async () => {
    expect(await loadEvent(first.database, DELETED_EVENT)).toBeNull();
  });

  it('ends with the same events as the first', async () => {
    expect(await eventsIn(late.database)).toEqual(await eventsIn(first.database));
  });
});
