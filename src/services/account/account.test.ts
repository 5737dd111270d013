import { describe, expect, it } from 'vitest';
import {
  givenEvent,
  givenLayout,
  givenRunningSession,
  givenSession,
} from '../../../test/logbook/logbook';
import {
  answering,
  deadLink,
  givenKeptVideo,
  newPhoneOn,
  phoneOn,
  signInAs,
  sync,
  trackNamesOn,
} from '../../../test/phone/syncedPhones';
import type { TestPhone } from '../../../test/phone/testPhone';
import { createTestApp } from '../../../test/server/testServer';

const accountOf = (phone: TestPhone) => phone.services.account.store.getState();

async function givenLogbookWithVideo(phone: TestPhone) {
  const layoutId = await givenLayout(phone.database, { trackName: 'Heron Park' });
  const eventId = await givenEvent(phone.database, { layoutId });
  await givenKeptVideo(phone, await givenSession(phone.database, eventId, [90]));
  await sync(phone);
}

describe('signing in', () => {
  it.each([
    ['offline', deadLink],
    ['failed', answering(401)],
    ['failed', answering(500)],
  ])('ends as %s when the server does not accept it (%#)', async (outcome, link) => {
    const phone = await newPhoneOn(createTestApp());
    phone.network.link = link;

    expect(await phone.services.account.signIn()).toBe(outcome);
  });
});

describe('a 401', () => {
  it('returns to Sign-in', async () => {
    const phone = await phoneOn(createTestApp());
    phone.network.link = answering(401);

    await sync(phone);

    expect(accountOf(phone)).toMatchObject({ isSignedIn: false, hasExpired: true });
  });

  it('keeps unsent changes for the next sign-in', async () => {
    const app = createTestApp();
    const phone = await phoneOn(app, 'driver');
    phone.network.link = answering(401);
    await givenLayout(phone.database, { trackName: 'Heron Park' });
    await sync(phone);

    phone.network.repair();
    await signInAs(phone, 'driver');

    expect(await trackNamesOn(await phoneOn(app, 'driver'))).toEqual(['Heron Park']);
  });

  it('waits for a recording to stop', async () => {
    const phone = await phoneOn(createTestApp());
    const stopRecording = await givenRunningSession(phone.database);
    phone.network.link = answering(401);

    await sync(phone);
    expect(accountOf(phone).isSignedIn).toBe(true);

    await stopRecording();
    await sync(phone);
    expect(accountOf(phone).isSignedIn).toBe(false);
  });

  it('does not end a later sign-in when it arrives late', async () => {
    const phone = await phoneOn(createTestApp(), 'driver');
    const { account } = phone.services;

    const lateCall = account.callServer(phone.database.userId, async (server) => {
      await account.signOut();
      await signInAs(phone, 'driver');
      return server.loadShare();
    });

    await expect(lateCall).rejects.toMatchObject({ problem: 'signedOut' });
    expect(accountOf(phone).isSignedIn).toBe(true);
  });
});

describe('signing out', () => {
  it('lasts across a restart, and keeps the logbook', async () => {
    const phone = await phoneOn(createTestApp());
    await givenLayout(phone.database, { trackName: 'Heron Park' });

    await phone.services.account.signOut();
    const restarted = await phone.restart();

    expect(accountOf(restarted).isSignedIn).toBe(false);
    expect(await trackNamesOn(restarted)).toEqual(['Heron Park']);
  });
});

describe('deleting the account', () => {
  it('removes the server’s rows, the database and kept videos', async () => {
    const app = createTestApp();
    const phone = await phoneOn(app);
    await givenLogbookWithVideo(phone);

    await phone.services.account.deleteAccount();

    expect(await trackNamesOn(await phoneOn(app))).toEqual([]);
    expect(phone.device.sqlite.names()).toEqual([]);
    expect(phone.device.videos.kept.size).toBe(0);
  });

  it('leaves no driver on the phone', async () => {
    const phone = await phoneOn(createTestApp());

    await phone.services.account.deleteAccount();

    expect(accountOf(await phone.restart())).toMatchObject({ driver: null, isSignedIn: false });
  });

  it('leaves another driver’s logbook on the same phone alone', async () => {
    const phone = await phoneOn(createTestApp(), 'first');
    const firstDriversFiles = phone.device.sqlite.names();
    await phone.services.account.signOut();
    await signInAs(phone, 'second');

    await phone.services.account.deleteAccount();

    expect(phone.device.sqlite.names()).toEqual(firstDriversFiles);
  });

  it('deletes nothing when the server can’t be reached', async () => {
    const phone = await phoneOn(createTestApp());
    await givenLogbookWithVideo(phone);
    phone.network.link = deadLink;

    await expect(phone.services.account.deleteAccount()).rejects.toThrow();

    expect(await trackNamesOn(phone)).toEqual(['Heron Park']);
    expect(phone.device.videos.kept.size).toBe(1);
  });
});

describe('a phone whose account was deleted from another', () => {
  async function phoneSignedInAgain(app = createTestApp()) {
    const phone = await phoneOn(app, 'driver');
    await givenLogbookWithVideo(phone);
    await (await phoneOn(app, 'driver')).services.account.deleteAccount();
    await sync(phone);
    await signInAs(phone, 'driver');
    return phone;
  }

  it('does not upload the old logbook to the new account', async () => {
    const app = createTestApp();

    await phoneSignedInAgain(app);

    expect(await trackNamesOn(await phoneOn(app, 'driver'))).toEqual([]);
  });

  it('notices the old logbook', async () => {
    expect(accountOf(await phoneSignedInAgain()).hasOldLogbook).toBe(true);
  });

  it('erases the old logbook and its videos when asked', async () => {
    const phone = await phoneSignedInAgain();

    await phone.services.account.eraseOldLogbook();

    expect(phone.device.sqlite.names()).toEqual([expect.stringContaining(phone.database.userId)]);
    expect(phone.device.videos.kept.size).toBe(0);
  });
});
