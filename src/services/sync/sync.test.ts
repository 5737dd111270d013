import { describe, expect, it } from 'vitest';
import { driveLaps } from '../../../test/laps/driving';
import { givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import {
  answering,
  badgeOf,
  deadLink,
  givenKeptVideo,
  idle,
  newPhoneOn,
  phoneOn,
  reconnect,
  signInAs,
  sync,
  trackNamesOn,
  withoutSignal,
} from '../../../test/phone/syncedPhones';
import { createTestApp, signInTo } from '../../../test/server/testServer';
import { editRow } from '../database/rows';

describe('the badge', () => {
  it('counts a row once, however often it was edited', async () => {
    const phone = await phoneOn(createTestApp());
    const eventId = await withoutSignal(phone, () => givenEvent(phone.database));

    await phone.database.write((tx) => editRow(tx, 'events', eventId, { notes: 'Wet' }));
    await idle();

    expect(phone.services.sync.store.getState().queue.waiting).toEqual([
      { table: 'tracks', count: 1 },
      { table: 'layouts', count: 1 },
      { table: 'events', count: 1 },
    ]);
  });

  it('shows pending while changes wait for a server that is down', async () => {
    const phone = await phoneOn(createTestApp());
    phone.network.link = deadLink;

    await givenLayout(phone.database);
    await sync(phone);

    expect(badgeOf(phone)).toBe('pending');
  });

  it('shows an error when a pull fails', async () => {
    const phone = await phoneOn(createTestApp());
    phone.network.link = answering(500);

    await sync(phone);

    expect(badgeOf(phone)).toBe('error');
  });

  it('does not claim that a new phone is synced before its first pull', async () => {
    const phone = await newPhoneOn(createTestApp());

    await phone.services.account.signIn();
    await phone.network.holdNextReply();

    expect(badgeOf(phone)).toBe('syncing');
  });
});

describe('switching accounts', () => {
  it('never pushes one driver’s changes to another’s account', async () => {
    const app = createTestApp();
    const phone = await phoneOn(app, 'first');
    phone.network.link = deadLink;
    await givenLayout(phone.database);
    await phone.services.account.signOut();
    phone.network.repair();

    await signInAs(phone, 'second');

    expect(await (await signInTo(app, 'second')).storedRows()).toEqual([]);
  });

  it('never saves a late pull in the next driver’s logbook', async () => {
    const app = createTestApp();
    const [phone, otherPhone] = [await phoneOn(app, 'first'), await phoneOn(app, 'first')];
    await givenLayout(otherPhone.database);
    await sync(otherPhone);
    const latePull = sync(phone);
    const releasePull = await phone.network.holdNextReply();

    await phone.services.account.signOut();
    await signInAs(phone, 'second');
    releasePull();
    await latePull;

    expect(await trackNamesOn(phone)).toEqual([]);
    expect(phone.services.sync.store.getState().problem).toBeNull();
  });
});

describe('what leaves the phone', () => {
  async function requestsAfterImporting({ rateHz }: { rateHz: number }) {
    const phone = await phoneOn(createTestApp());
    const { database } = phone;
    await withoutSignal(phone, async () => {
      const trace = driveLaps([92, 90], { rateHz });
      const sessionId = await givenSession(database, await givenEvent(database), trace);
      await givenKeptVideo(phone, sessionId);
    });
    await reconnect(phone);
    return phone.network.sent.map(({ url, data }) => `${url} ${data}`).join();
  }

  it('holds a session’s laps, but neither its video’s name nor its address', async () => {
    const requests = await requestsAfterImporting({ rateHz: 10 });

    expect(requests).toContain('"table":"laps"');
    expect(requests).not.toContain('onboard');
  });

  it('holds no trace: it is the same size with 25 times the fixes', async () => {
    const sparse = await requestsAfterImporting({ rateHz: 1 });
    const dense = await requestsAfterImporting({ rateHz: 25 });

    expect(dense.length).toBeCloseTo(sparse.length, -2);
  });
});
