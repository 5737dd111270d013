import type { Car } from './rows';

export function carName(car: Pick<Car, 'make' | 'model' | 'nickname'>): string {
  return car.nickname || `${car.make} ${car.model}`.trim();
}

/** A track's only layout may have no name. */
export function placeName(trackName: string, layoutName: string): string {
  return layoutName ? `${trackName} · ${layoutName}` : trackName;
}
