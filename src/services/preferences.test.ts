import { expect, it } from 'vitest';
import { createTestDevice } from '../../test/phone/testDevice';
import { createPreferences } from './preferences';

it('remembers a choice across a restart', async () => {
  const device = createTestDevice();
  await createPreferences(device).set({ theme: 'light' });

  const restarted = createPreferences(device);
  await restarted.load();

  expect(restarted.store.getState().theme).toBe('light');
});

it('follows the first of the phone’s languages that the app has', () => {
  const device = createTestDevice();
  device.system.languageCodes = () => ['de', 'ja', 'en'];

  expect(createPreferences(device).strings().common.save).toBe('保存');
});

it('puts the driver’s choice of language before the phone’s', async () => {
  const preferences = createPreferences(createTestDevice());

  await preferences.set({ language: 'ja' });

  expect(preferences.strings().common.save).toBe('保存');
});
