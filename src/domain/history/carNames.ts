import { nameKey } from '../names';
import type { Car } from '../rows';

type CarNames = Pick<Car, 'make' | 'model' | 'year' | 'nickname'>;

const YEAR_MAKE_MODEL = /^(?:(19[3-9]\d|20\d\d)\s+)?(alfa romeo|aston martin|\S+)\s*([\s\S]*)$/i;

function fullName({ year, make, model }: CarNames): string {
  return [year, make, model].filter(Boolean).join(' ');
}

/** A car as a sheet names it. The year tells two of one model apart. */
export function sheetCarName(car: CarNames): string {
  return car.nickname || fullName(car);
}

/** The `nameKey` of everything that a sheet may call this car. */
export function carKeys(car: CarNames): string[] {
  return [sheetCarName(car), fullName(car), `${car.make} ${car.model}`, car.model].map(nameKey);
}

export function carNamed(name: string): CarNames {
  const [, year, make = name, model = ''] = YEAR_MAKE_MODEL.exec(name) ?? [];
  return { year: year ? Number(year) : null, make, model, nickname: null };
}
