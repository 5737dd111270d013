import { millisecondsInHour } from 'date-fns/constants';
import type { NotNull } from 'kysely';
import type { Car, Consumable } from '../../domain/rows';
import type { Driving } from '../../domain/wear/driving';
import { byUrgency, doSameJob, type FittedPart, type PastPart } from '../../domain/wear/parts';
import { hoursLasted } from '../../domain/wear/partTimes';
import { isDue, wearOf } from '../../domain/wear/wear';
import { findUndeleted } from '../database/rows';
import type { Reader } from '../database/schema';
import { listCars } from '../logbook/cars';
import { loadDriving } from './driving';

/** The parts on a car, the most urgent first. */
export async function listFittedParts(reader: Reader, carId: string): Promise<FittedPart[]> {
  const parts = await reader.query
    .selectFrom('consumables')
    .selectAll()
    .where('carId', '=', carId)
    .where('deletedAt', 'is', null)
    .where('replacedOn', 'is', null)
    .orderBy('type')
    .orderBy('axle')
    .execute();
  const driving = await loadDriving(reader, carId, parts);
  return parts.map((part) => ({ part, wear: wearOf(part, driving) })).sort(byUrgency);
}

function asPastPart(part: PastPart['part'], driving: Driving): PastPart {
  const replaced = { date: part.replacedOn, at: part.replacedAt };
  return { part, hoursLasted: hoursLasted(part, replaced, driving) };
}

export interface PastPartsFilter {
  carId: string;
  /** Keeps only the other parts that did this one's job. */
  sameJobAs?: Consumable;
}

/** The last `count` parts that a car has used up. */
export async function listPastParts(
  reader: Reader,
  { carId, sameJobAs }: PastPartsFilter,
  count: number,
): Promise<{ parts: PastPart[]; hasMore: boolean }> {
  const replaced = await reader.query
    .selectFrom('consumables')
    .selectAll()
    .where('carId', '=', carId)
    .where('deletedAt', 'is', null)
    .where('replacedOn', 'is not', null)
    .$narrowType<{ replacedOn: NotNull }>()
    .orderBy('replacedOn', 'desc')
    .orderBy('replacedAt', 'desc')
    .execute();
  const wanted = replaced.filter(
    (part) => !sameJobAs || (part.id !== sameJobAs.id && doSameJob(part, sameJobAs)),
  );
  const latest = wanted.slice(0, count);
  const driving = await loadDriving(reader, carId, latest);
  const parts = latest.map((part) => asPastPart(part, driving));
  return { parts, hasMore: wanted.length > count };
}

type DuePart = FittedPart & { car: Car };

/** Parts with under an hour left, on one car or on all that are in the garage. */
export async function listDueParts(reader: Reader, carId?: string): Promise<DuePart[]> {
  const cars = (await listCars(reader)).filter((car) => carId === undefined || car.id === carId);
  const due: DuePart[] = [];
  for (const car of cars) {
    const fitted = await listFittedParts(reader, car.id);
    due.push(...fitted.filter(({ wear }) => isDue(wear)).map((part) => ({ ...part, car })));
  }
  return due.sort(byUrgency);
}

interface PartPage {
  car: Car;
  shown: FittedPart | PastPart;
}

export async function loadPartPage(reader: Reader, partId: string): Promise<PartPage | null> {
  const part = await findUndeleted(reader, 'consumables', partId);
  const car = part && (await findUndeleted(reader, 'cars', part.carId));
  if (!part || !car) return null;
  const driving = await loadDriving(reader, car.id, [part]);
  const { replacedOn } = part;
  if (replacedOn === null) return { car, shown: { part, wear: wearOf(part, driving) } };
  return { car, shown: asPastPart({ ...part, replacedOn }, driving) };
}

interface PartToEdit {
  carId: string;
  /** The part to edit or replace. Null when adding one. */
  part: Consumable | null;
  carHours: number;
}

export async function loadPartToEdit(
  reader: Reader,
  ids: { carId?: string; partId?: string },
): Promise<PartToEdit | null> {
  const part = ids.partId ? await findUndeleted(reader, 'consumables', ids.partId) : null;
  const carId = ids.partId ? part?.carId : ids.carId;
  if (!carId || !(await findUndeleted(reader, 'cars', carId))) return null;
  const { totalMs } = await loadDriving(reader, carId, []);
  return { carId, part, carHours: totalMs / millisecondsInHour };
}
