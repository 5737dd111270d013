import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createTestDevice } from '../../../test/phone/testDevice';
import { locales } from '../../i18n';
import { prepareToRecord } from './access';

function deviceAllowing(permission: 'whileInUse' | 'always') {
  const device = createTestDevice();
  device.gps.state.setState({ permission });
  return device;
}

it('asks for “always” once the driver has accepted the reason', async () => {
  const device = deviceAllowing('whileInUse');

  await prepareToRecord(device, locales.en);

  expect(device.gps.state.getState().permission).toBe('always');
});

it('doesn’t ask a driver who declined “always” again', async () => {
  const device = deviceAllowing('whileInUse');
  device.dialogs.answer = false;

  await prepareToRecord(device, locales.en);
  await prepareToRecord(device, locales.en);

  expect(device.dialogs.questions).toHaveLength(1);
});

it('tells an iPhone’s driver about force quitting before the first recording only', async () => {
  const device = deviceAllowing('always');
  device.system.forceQuitStopsGps = true;

  await prepareToRecord(device, locales.en);
  await prepareToRecord(device, locales.en);

  expect(device.dialogs.questions).toMatchObject([{ title: 'Don’t swipe Stintbook away' }]);
});

it('waits for the app to come back from Settings', async () => {
  const device = deviceAllowing('whileInUse');
  device.gps.askAlways = async () => device.foreground.isInFront.setState(false);

  const isReady = prepareToRecord(device, locales.en);
  expect(await Promise.race([isReady, setImmediate('waiting')])).toBe('waiting');
  device.foreground.isInFront.setState(true);

  expect(await isReady).toBe(true);
});
