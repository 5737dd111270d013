import { expect, it } from 'vitest';
import { givenLayout } from '../../../test/logbook/logbook';
import {
  deadLink,
  idle,
  phoneOn,
  setSignal,
  sync,
  withoutSignal,
  type NetworkedPhone,
} from '../../../test/phone/syncedPhones';
import { createTestApp } from '../../../test/server/testServer';
import { writeLocalValue } from '../database/localValues';

const AN_HOUR_S = 3600;

/** Null if an hour passes without one. */
async function secondsToNextRequest({ device, network }: NetworkedPhone) {
  const sentBefore = network.sent.length;
  for (let seconds = 0; seconds <= AN_HOUR_S; seconds += 1) {
    await idle();
    if (network.sent.length > sentBefore) return seconds;
    device.clock.advance(1000);
  }
  return null;
}

async function phoneThatFailedToSync() {
  const phone = await phoneOn(createTestApp());
  phone.network.link = deadLink;
  await sync(phone);
  return phone;
}

it('pulls every 20 s while the app is open', async () => {
  const phone = await phoneOn(createTestApp());

  expect(await secondsToNextRequest(phone)).toBe(20);
});

it('stops pulling in the background', async () => {
  const phone = await phoneOn(createTestApp());

  phone.device.foreground.isInFront.setState(false);

  expect(await secondsToNextRequest(phone)).toBeNull();
});

it('retries after 5 s, then 30 s, then every 5 min', async () => {
  const phone = await phoneThatFailedToSync();

  const waits = [];
  while (waits.length < 4) waits.push(await secondsToNextRequest(phone));

  expect(waits).toEqual([5, 30, 300, 300]);
});

it('starts the retries from 5 s again after a success', async () => {
  const phone = await phoneThatFailedToSync();
  phone.network.repair();
  await sync(phone);

  phone.network.link = deadLink;
  await sync(phone);

  expect(await secondsToNextRequest(phone)).toBe(5);
});

it('syncs a local change without waiting for the retry', async () => {
  const phone = await phoneThatFailedToSync();

  await givenLayout(phone.database);

  expect(await secondsToNextRequest(phone)).toBe(0);
});

it('does not sync for a write that queues nothing', async () => {
  const phone = await phoneOn(createTestApp());

  await phone.database.write((tx) => writeLocalValue(tx, 'tipSeen', true));

  expect(await secondsToNextRequest(phone)).toBe(20);
});

it('syncs as soon as the signal returns', async () => {
  const phone = await phoneThatFailedToSync();

  setSignal(phone, false);
  setSignal(phone, true);

  expect(await secondsToNextRequest(phone)).toBe(0);
});

it('syncs as soon as the driver returns to the app', async () => {
  const phone = await phoneThatFailedToSync();

  phone.device.foreground.isInFront.setState(false);
  phone.device.foreground.isInFront.setState(true);

  expect(await secondsToNextRequest(phone)).toBe(0);
});

it('makes no request while offline', async () => {
  const phone = await phoneOn(createTestApp());

  await withoutSignal(phone, () => givenLayout(phone.database));
  await sync(phone);
  await secondsToNextRequest(phone);

  expect(phone.network.sent).toEqual([]);
});

it('gives up a request when the signal goes', async () => {
  const phone = await phoneOn(createTestApp());
  void sync(phone);
  await phone.network.holdNextReply();

  setSignal(phone, false);

  expect(phone.network.sent.at(-1)?.signal?.aborted).toBe(true);
});
