import { millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { consumableRow, type Consumable } from '../../src/domain/rows';
import type { Driving, Run } from '../../src/domain/wear/driving';
import type { Database } from '../../src/services/database/database';
import { editRow } from '../../src/services/database/rows';
import { addPart, type PartFields } from '../../src/services/garage/partChanges';
import { listFittedParts } from '../../src/services/garage/parts';
import { ensureEventOfDay } from '../../src/services/logbook/eventOfDay';
import { saveSheet } from '../../src/services/setups/sheets';
import type { TestClock } from '../phone/testClock';
import { createTestDevice } from '../phone/testDevice';
import { offlinePhone } from '../phone/testPhone';
import { emptyLogbook, givenCar, givenLayout, givenSession } from './logbook';

/** The test clock's date. */
export const TODAY = '2027-05-15';

export const NEW_PADS: PartFields = {
  type: 'pads',
  axle: 'front',
  label: 'Race compound',
  installedOn: '2027-03-01',
  startValue: 12,
  currentValue: 12,
  minValue: 3,
  unit: 'mm',
};

export const WORN_PADS: PartFields = { ...NEW_PADS, currentValue: 8, measuredOn: TODAY };

export const BRAKE_FLUID: PartFields = {
  type: 'fluid',
  label: 'Brake fluid',
  installedOn: '2027-03-01',
  serviceLifeHours: 6,
};

function storedPart(fields: Partial<Consumable>): Consumable {
  return consumableRow.parse({ id: randomUUID(), carId: randomUUID(), updatedAt: 0, ...fields });
}

export const pads = (fields: Partial<Consumable> = {}) => storedPart({ ...WORN_PADS, ...fields });
export const fluid = (fields: Partial<Consumable> = {}) =>
  storedPart({ ...BRAKE_FLUID, ...fields });

export function drivingOf(runs: Run[]): Driving {
  const totalMs = runs.reduce((sum, run) => sum + run.drivenMs, 0);
  return { runs, totalMs, eventCount: new Set(runs.map((run) => run.date)).size };
}

function twoMinuteLaps(hours: number): number[] {
  return Array.from({ length: Math.round(hours * 30) }, () => 120);
}

/** A car, and the things that its driver does with it. Each takes a second. */
async function givenTrackCar(database: Database, clock: TestClock) {
  const carId = await givenCar(database);
  const layoutId = await givenLayout(database);
  const write: Database['write'] = (work) => {
    clock.advance(1000);
    return database.write(work);
  };
  const eventOn = (date: string) => write((tx) => ensureEventOfDay(tx, { layoutId, carId, date }));

  return {
    carId,
    layoutId,
    write,
    eventOn,
    /** `'12:00'` today. */
    waitUntil: (time: string) => clock.set(new Date(`${TODAY}T${time}`).getTime()),
    fit: (part: PartFields) => write((tx) => addPart(tx, carId, part)),
    async typeHours(hours: number, date = TODAY) {
      return givenSession(database, await eventOn(date), twoMinuteLaps(hours));
    },
    /** Laps that GPS timed from a local date and time, such as `'2027-05-15T09:00'`. */
    async importHours(hours: number, start: string, eventDate = start.slice(0, 10)) {
      const id = await givenSession(database, await eventOn(eventDate), twoMinuteLaps(hours), {
        source: 'gpsLogger',
        startedAt: new Date(start).toISOString(),
      });
      const durationMs = Math.round(hours * millisecondsInHour);
      await write((tx) => editRow(tx, 'sessions', id, { durationMs }));
      return id;
    },
    /** Adds an event with a setup sheet, and gives its id. */
    async setUp(date: string, sheet: Parameters<typeof saveSheet>[2]) {
      const eventId = await eventOn(date);
      await write((tx) => saveSheet(tx, eventId, sheet));
      return eventId;
    },
    /** The wear of its most urgent part. */
    wear: async () => (await listFittedParts(database, carId))[0]!.wear,
  };
}

/** A new logbook with one car in it. */
export async function oneCarGarage() {
  const device = createTestDevice();
  const database = await emptyLogbook(device);
  return { database, ...(await givenTrackCar(database, device.clock)) };
}

/** A phone without signal, with one car in its garage. */
export async function phoneWithCar() {
  const phone = await offlinePhone();
  return { phone, car: await givenTrackCar(phone.database, phone.device.clock) };
}
