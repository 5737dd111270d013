import { describe, expect, it } from 'vitest';
import { driveLaps, driveLoops } from '../../../test/laps/driving';
import {
  deliver,
  liveOn,
  noticesOn,
  parkedAfter,
  phoneFixes,
  recordingPhone,
  stopAndListLaps,
} from '../../../test/logbook/recording';
import { createTestDevice } from '../../../test/phone/testDevice';

const threeLaps = phoneFixes(driveLaps([92, 90.37, 91]));
const TWO_HOURS = 'Over 2 hours. Time to stop?';
const PARKED = 'Parked for 10 minutes. Time to stop?';

describe('the notification', () => {
  it('names the lap being driven', async () => {
    const phone = await recordingPhone();

    await deliver(phone, threeLaps);

    expect(noticesOn(phone)).toEqual(['Recording – lap 4']);
  });

  it('can be denied without costing a lap', async () => {
    const device = createTestDevice();
    device.notifications.drawer.setState({ isAllowed: false });
    const phone = await recordingPhone(device);

    await deliver(phone, threeLaps);

    expect(await stopAndListLaps(phone)).toHaveLength(4);
  });
});

describe('speech', () => {
  it('says each lap time, and a new best', async () => {
    const phone = await recordingPhone();
    await phone.services.preferences.set({ speaksLapTimes: true });

    await deliver(phone, threeLaps);

    expect(phone.device.speech.said).toEqual([
      '1 minute 32.0',
      '1 minute 30.4, best lap',
      '1 minute 31.0',
    ]);
  });

  it('is silent while times are hidden', async () => {
    const phone = await recordingPhone();
    await phone.services.preferences.set({ speaksLapTimes: true, hidesTimes: true });

    await deliver(phone, threeLaps);

    expect(phone.device.speech.said).toEqual([]);
  });

  it('doesn’t repeat a lap after a restart', async () => {
    const phone = await recordingPhone();
    await phone.services.preferences.set({ speaksLapTimes: true });
    await deliver(phone, threeLaps.slice(0, 200));

    await deliver(await phone.restart(), threeLaps.slice(200, 210));

    expect(phone.device.speech.said).toEqual(['1 minute 32.0']);
  });
});

describe('the two-hour prompt', () => {
  async function phoneAfterLoops(loops: number) {
    const phone = await recordingPhone();
    const fixes = phoneFixes(driveLoops({ loops, lapSeconds: 90 }));
    phone.device.clock.advance(fixes.length * 1000);
    await phone.services.recorder.receive(fixes);
    return { phone, nextMinute: parkedAfter(fixes.at(-1)!, { minutes: 1 }) };
  }

  it('doesn’t come early', async () => {
    const { phone } = await phoneAfterLoops(79);

    expect(liveOn(phone)?.prompt).toBeNull();
  });

  it('comes on screen and as a notification', async () => {
    const { phone } = await phoneAfterLoops(81);

    expect(liveOn(phone)?.prompt).toBe('twoHours');
    expect(noticesOn(phone)).toContain(TWO_HOURS);
  });

  it('stays answered, also after a restart', async () => {
    const { phone, nextMinute } = await phoneAfterLoops(81);
    await phone.services.recorder.keepRecording();

    const reopened = await phone.restart();
    await deliver(reopened, nextMinute);

    expect(liveOn(reopened)?.prompt).toBeNull();
    expect(noticesOn(reopened)).not.toContain(TWO_HOURS);
  });
});

describe('the parked prompt', () => {
  const parked = parkedAfter(threeLaps.at(-1)!, { minutes: 10 });

  it('comes after ten minutes, on screen and as a notification', async () => {
    const phone = await recordingPhone();
    await deliver(phone, [...threeLaps, ...parked.slice(0, -1)]);
    expect(liveOn(phone)?.prompt).toBeNull();

    await deliver(phone, parked.slice(-1));

    expect(liveOn(phone)?.prompt).toBe('parked');
    expect(noticesOn(phone)).toContain(PARKED);
  });

  it('comes in a garage, where every fix is vague', async () => {
    const phone = await recordingPhone();

    await deliver(phone, [...threeLaps, ...parked.map((fix) => ({ ...fix, accuracyM: 200 }))]);

    expect(liveOn(phone)?.prompt).toBe('parked');
  });

  it('goes when the car drives off', async () => {
    const phone = await recordingPhone();
    const [next] = parkedAfter(parked.at(-1)!, { minutes: 1 });

    await deliver(phone, [...threeLaps, ...parked, { ...next!, speedMps: 8 }]);

    expect(liveOn(phone)?.prompt).toBeNull();
    expect(noticesOn(phone)).not.toContain(PARKED);
  });
});
