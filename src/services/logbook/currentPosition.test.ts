import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createTestDevice } from '../../../test/phone/testDevice';
import { currentPosition, LINE_ACCURACY_M } from './currentPosition';

async function positionAfter(accuraciesM) {
  const device = createTestDevice();
  const position = currentPosition(device, LINE_ACCURACY_M);
  await setImmediate();
  accuraciesM.forEach((accuracyM, index) => device.gps.report({ lat: index, lon: 0, accuracyM }));
  device.clock.advance(20_000);
  return position;
}

it('passes over a first fix that may be left from another place', async () => {
  expect(await positionAfter([5, 5])).toEqual({ lat: 1, lon: 0 });
});

it('gives up when no fix is accurate enough', async () => {
  expect(await positionAfter([80, 60, 40])).toBe('noFix');
});

it('refuses an approximate location', async () => {
  const device = createTestDevice();
  device.gps.state.setState({ isPrecise: false });

  expect(await currentPosition(device, LINE_ACCURACY_M)).toBe('notAllowed');
});
