import { describe, expect, it } from 'vitest';
import { driveLoops, loopPlane, startFinish } from '../../../test/laps/driving';
import {
  emptyLogbook,
  givenCar,
  givenEvent,
  givenLayout,
  givenSession,
} from '../../../test/logbook/logbook';
import { deliver, liveOn, phoneFixes, stopAndListLaps } from '../../../test/logbook/recording';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import type { GeoPoint } from '../../domain/geo';
import { lineColumns } from '../../domain/laps/timingLine';
import type { Database } from '../database/database';
import { editRow } from '../database/rows';
import { listPlaces } from '../logbook/places';
import { loadPaddock, suggestCarId, suggestLayoutId } from './destination';

const TODAY = '2027-05-15';
const inPaddock = loopPlane.toGeo(0, -200);
const lineAt = (eastM: number) => ({ kind: 'centre', centre: loopPlane.toGeo(eastM, 0) }) as const;

describe('the suggested layout', () => {
  const suggestion = async (logbook: Database, position: GeoPoint | null) =>
    suggestLayoutId(await loadPaddock(logbook, TODAY), position);

  it('is the nearest', async () => {
    const logbook = await emptyLogbook();
    await givenLayout(logbook, { line: lineAt(900) });
    const nearest = await givenLayout(logbook, { line: lineAt(100) });

    expect(await suggestion(logbook, inPaddock)).toBe(nearest);
  });

  it('is the one last driven, of those that share a line', async () => {
    const logbook = await emptyLogbook();
    await givenLayout(logbook, { layoutName: 'Club' });
    const layoutId = await givenLayout(logbook, { layoutName: 'National' });
    await givenSession(logbook, await givenEvent(logbook, { layoutId, date: '2026-09-01' }), [90]);

    expect(await suggestion(logbook, inPaddock)).toBe(layoutId);
  });

  it('is that of today’s event, even if it has no line yet', async () => {
    const logbook = await emptyLogbook();
    await givenLayout(logbook);
    const layoutId = await givenLayout(logbook, { line: null });
    await givenEvent(logbook, { layoutId, date: TODAY });

    expect(await suggestion(logbook, inPaddock)).toBe(layoutId);
  });

  it('is none when every known track is far away, whatever is planned for today', async () => {
    const logbook = await emptyLogbook();
    const layoutId = await givenLayout(logbook, { line: lineAt(20_000) });
    await givenEvent(logbook, { layoutId, date: TODAY });

    expect(await suggestion(logbook, inPaddock)).toBeNull();
  });
});

describe('the suggested car', () => {
  it('is the default car', async () => {
    const logbook = await emptyLogbook();
    const carId = await givenCar(logbook);

    expect(suggestCarId(await loadPaddock(logbook, TODAY), null)).toBe(carId);
  });

  it('is that of today’s event, where there is one', async () => {
    const logbook = await emptyLogbook();
    await givenCar(logbook);
    const carId = await givenCar(logbook, { model: 'RX-8' });
    const layoutId = await givenLayout(logbook);
    await givenEvent(logbook, { layoutId, carId, date: TODAY });

    expect(suggestCarId(await loadPaddock(logbook, TODAY), layoutId)).toBe(carId);
  });
});

describe('at a new track', () => {
  const fourLoops = phoneFixes(driveLoops({ loops: 4 }));

  async function startAtNewTrack(phone: TestPhone, { isGuess = true } = {}) {
    await phone.services.recorder.start({
      kind: 'newTrack',
      trackName: 'New',
      carId: null,
      isGuess,
    });
    return phone;
  }

  it('laps appear on a provisional line soon after the path closes', async () => {
    const phone = await startAtNewTrack(await offlinePhone());

    await deliver(phone, fourLoops.slice(0, 110));

    expect(liveOn(phone)).toMatchObject({ lineStatus: 'provisional', lastLap: { timeMs: 90_000 } });
  });

  it('a restart keeps the provisional line where it was', async () => {
    const phone = await startAtNewTrack(await offlinePhone());
    await deliver(phone, fourLoops);

    expect(liveOn(await phone.restart())?.lastLap).toEqual(liveOn(phone)?.lastLap);
  });

  it('Stop saves the laps that were shown', async () => {
    const phone = await startAtNewTrack(await offlinePhone());
    await deliver(phone, fourLoops);
    const { lastLap } = liveOn(phone)!;

    expect(lastLap).toMatchObject((await stopAndListLaps(phone)).at(-1)!);
  });

  it('Stop gives the layout the line, for the driver to confirm', async () => {
    const phone = await startAtNewTrack(await offlinePhone());
    await deliver(phone, fourLoops);

    expect(await phone.services.recorder.stop()).toMatchObject({ isLineProvisional: true });
    expect(await listPlaces(phone.database)).toMatchObject([{ sfLat2: expect.any(Number) }]);
  });

  it('a line that the driver sets meanwhile replaces the provisional one', async () => {
    const phone = await startAtNewTrack(await offlinePhone());
    await deliver(phone, fourLoops.slice(0, 200));
    const [layout] = await listPlaces(phone.database);

    await phone.database.write((tx) =>
      editRow(tx, 'layouts', layout!.id, lineColumns(startFinish)),
    );
    await deliver(phone, fourLoops.slice(200));

    expect(liveOn(phone)).toMatchObject({ lineStatus: 'known', lastLap: { startMs: 266_850 } });
  });

  it('Stop before any fix leaves no track behind', async () => {
    const phone = await startAtNewTrack(await offlinePhone());

    await phone.services.recorder.stop();

    expect(await listPlaces(phone.database)).toEqual([]);
  });

  it('a recording moves to the known track that the car turns out to be at', async () => {
    const phone = await offlinePhone();
    await givenLayout(phone.database);
    await startAtNewTrack(phone);

    await deliver(phone, fourLoops);

    expect(liveOn(phone)).toMatchObject({ placeName: 'Test Ring · Full', lapNumber: 4 });
    expect(await listPlaces(phone.database)).toHaveLength(1);
  });

  it('a recording stays at a new track that the driver chose, beside a known one', async () => {
    const phone = await offlinePhone();
    await givenLayout(phone.database);
    await startAtNewTrack(phone, { isGuess: false });

    await deliver(phone, fourLoops);

    expect(liveOn(phone)?.placeName).toBe('New');
  });
});

it('typing the name of a known track doesn’t add it twice', async () => {
  const phone = await offlinePhone();
  await givenLayout(phone.database, { trackName: 'Test Ring', layoutName: '' });

  await phone.services.recorder.start({ kind: 'typedTrack', trackName: 'test ring', carId: null });

  expect(await listPlaces(phone.database)).toHaveLength(1);
});
