import type { Car } from './rows';

export function carName(car: Pick<Car, 'make' | 'model' | 'nickname'>): string {
  return car.nickname || `${car.make} ${car.model}`.trim();
}

/** A track's only layout may have no name. */
export function placeName(trackName: string, layoutName: string): string {
  return layoutName ? `${trackName} · ${layoutName}` : trackName;
}

/** What is left of a name once case, width and spacing are ignored. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

export function isSameName(first: string, second: string): boolean {
  return nameKey(first) === nameKey(second);
}
