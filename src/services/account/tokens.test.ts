import { expect, it } from 'vitest';
import {
  newPhoneOn,
  phoneOn,
  setSignal,
  sync,
  withoutSignal,
} from '../../../test/phone/syncedPhones';
import { createTestDevice } from '../../../test/phone/testDevice';
import { createTestApp } from '../../../test/server/testServer';

async function phoneWithToken() {
  const app = createTestApp();
  const phone = await phoneOn(app);
  await sync(phone);
  const headers = { authorization: String(phone.network.sent[0]!.headers.Authorization) };
  const isTokenLive = async () => (await app.inject({ url: '/share', headers })).statusCode === 200;
  return { app, phone, isTokenLive };
}

it('revokes the token at sign-out', async () => {
  const { phone, isTokenLive } = await phoneWithToken();

  await phone.services.account.signOut();

  await expect.poll(isTokenLive).toBe(false);
});

it('revokes the token of an offline sign-out once the signal returns', async () => {
  const { phone, isTokenLive } = await phoneWithToken();
  await withoutSignal(phone, phone.services.account.signOut);
  expect(await isTokenLive()).toBe(true);

  setSignal(phone, true);

  await expect.poll(isTokenLive).toBe(false);
});

it('discards a token that outlasted an uninstall', async () => {
  const { app, phone, isTokenLive } = await phoneWithToken();

  await newPhoneOn(app, { ...createTestDevice(), secrets: phone.device.secrets });

  await expect.poll(isTokenLive).toBe(false);
});

it('asks for a sign-in on a phone restored from a backup, which has no token', async () => {
  const { app, phone } = await phoneWithToken();
  const restored = await newPhoneOn(app, { ...createTestDevice(), storage: phone.device.storage });

  await sync(restored);

  expect(restored.services.account.store.getState().isSignedIn).toBe(false);
});

it('stays signed in while the keychain can’t be read', async () => {
  const { phone } = await phoneWithToken();
  phone.device.secrets.get = () => Promise.reject(new Error('User interaction is not allowed.'));

  const restarted = await phone.restart();
  await sync(restarted);

  expect(restarted.services.account.store.getState().isSignedIn).toBe(true);
});
