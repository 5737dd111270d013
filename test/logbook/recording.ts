import type { GpsFix } from '../../src/device/recording';
import type { Trace } from '../../src/domain/traces/trace';
import { listLaps } from '../../src/services/logbook/laps';
import { fixesOf } from '../laps/driving';
import { createTestClock } from '../phone/testClock';
import { createTestDevice } from '../phone/testDevice';
import { offlinePhone, type TestPhone } from '../phone/testPhone';
import { givenLayout } from './logbook';

/** A trace as a phone's receiver would report it. */
export function phoneFixes(trace: Trace, fields: Partial<GpsFix> = {}): GpsFix[] {
  const startMs = createTestClock().now();
  return fixesOf(trace).map(({ tMs, ...fix }) => ({
    ...fix,
    timestampMs: startMs + tMs,
    accuracyM: 3,
    ...fields,
  }));
}

/** A fix a second from a car that stands where `last` left it. */
export function parkedAfter(last: GpsFix, { minutes }: { minutes: number }): GpsFix[] {
  return Array.from({ length: minutes * 60 }, (_, second) => ({
    ...last,
    timestampMs: last.timestampMs + (second + 1) * 1000,
    speedMps: 0,
  }));
}

/** A phone without signal that has just started recording at a track with a line. */
export async function recordingPhone(device = createTestDevice()) {
  const phone = await offlinePhone(device);
  const layoutId = await givenLayout(phone.database);
  await phone.services.recorder.start({ kind: 'layout', layoutId, carId: null });
  return phone;
}

/** Hands fixes to the GPS task one at a time, a second apart. */
export async function deliver(phone: TestPhone, fixes: readonly GpsFix[]) {
  for (const fix of fixes) {
    phone.device.clock.advance(1000);
    await phone.services.recorder.receive([fix]);
  }
}

export async function stopAndListLaps(phone: TestPhone) {
  const saved = await phone.services.recorder.stop();
  return lapTimings(phone, saved!.sessionId);
}

export async function lapTimings(phone: TestPhone, sessionId: string) {
  const laps = await listLaps(phone.database, sessionId);
  return laps.map(({ number, startMs, timeMs, invalidReason }) => ({
    number,
    startMs,
    timeMs,
    invalidReason,
  }));
}

export const liveOn = (phone: TestPhone) => phone.services.recorder.store.getState().recording;

export const isGpsRunning = (phone: TestPhone) => phone.device.gps.state.getState().isTaskRunning;

export const noticesOn = (phone: TestPhone) =>
  phone.device.notifications.drawer.getState().shown.map((notice) => notice.title);
