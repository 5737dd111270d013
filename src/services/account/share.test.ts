import { expect, it } from 'vitest';
import { givenEvent, givenSession } from '../../../test/logbook/logbook';
import { phoneOn, setSignal } from '../../../test/phone/syncedPhones';
import type { TestPhone } from '../../../test/phone/testPhone';
import { createMemoryStore } from '../../../test/server/memoryStore';
import { createTestApp } from '../../../test/server/testServer';
import { publicStatsOf } from '../../domain/progress/publicStats';
import { deleteEvent } from '../logbook/deleting';
import {
  loadPublicStats,
  loadShareSettings,
  refreshShare,
  saveShareSettings,
  type WantedShare,
} from './share';

function save({ services, database }: TestPhone, changes: Partial<WantedShare> = {}) {
  const wanted = { displayName: 'Car 42', slug: 'fast-lane', isPublic: true, ...changes };
  return saveShareSettings(services, database, wanted);
}

it('sends a new display name before the page goes public', async () => {
  const phone = await phoneOn(createTestApp());

  await save(phone);

  const changes = phone.network.sent.filter(({ method }) => method !== 'get');
  expect(changes.map(({ url }) => url)).toEqual(['/sync', '/share/slug']);
});

it('saves a display name alone without a signal', async () => {
  const phone = await phoneOn(createTestApp());
  setSignal(phone, false);

  expect(await save(phone, { slug: '', isPublic: false })).toBe('saved');
});

it('needs a slug to turn the page on', async () => {
  expect(await save(await phoneOn(createTestApp()), { slug: '' })).toBe('slugNeeded');
});

it('does not show the page as off when the server never heard of it', async () => {
  const phone = await phoneOn(createTestApp());
  await save(phone);
  setSignal(phone, false);

  await expect(save(phone, { isPublic: false })).rejects.toThrow();

  expect(await loadShareSettings(phone.database)).toMatchObject({ isPublic: true });
});

it('learns of a link that another phone made', async () => {
  const app = createTestApp();
  const { services, database } = await phoneOn(app);
  await save(await phoneOn(app));

  await refreshShare(services.account, database);

  expect(await loadShareSettings(database)).toMatchObject({ slug: 'fast-lane', isPublic: true });
});

it('does not show the page as off because of a slow, older answer', async () => {
  const phone = await phoneOn(createTestApp());
  const slowCheck = refreshShare(phone.services.account, phone.database);
  const releaseAnswer = await phone.network.holdNextReply();

  await save(phone);
  releaseAnswer();
  await slowCheck;

  expect(await loadShareSettings(phone.database)).toMatchObject({ isPublic: true });
});

it('previews the same figures as the server publishes', async () => {
  const store = createMemoryStore();
  const phone = await phoneOn(createTestApp({ store }));
  const { database } = phone;
  await givenSession(database, await givenEvent(database), [100, 101, 102]);
  await givenEvent(database);
  const deletedEventId = await givenEvent(database);
  await givenSession(database, deletedEventId, [80]);
  await database.write((tx) => deleteEvent(tx, deletedEventId));

  await save(phone);

  const published = await store.publicLogbook('fast-lane');
  expect(await loadPublicStats(database)).toEqual(publicStatsOf(published!.events));
});
