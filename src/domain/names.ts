import type { Car } from './rows';

export function carName(car: Pick<Car, 'make' | 'model' | 'nickname'>): string {
  return car.nickname || `${car.make} ${car.model}`.trim();
}

/** For an event's row, whose car columns are all null when it has no car. */
export function carNameIfAny({
  make,
  model,
  nickname,
}: Record<'make' | 'model' | 'nickname', string | null>): string | null {
  return make === null || model === null ? null : carName({ make, model, nickname });
}

/** `14 Jun 2026 · MX-5 · 12 laps`. A fact that is missing or empty is left out. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** A track's only layout may have no name. */
export function placeName(trackName: string, layoutName: string): string {
  return joinFacts(trackName, layoutName);
}

/** What is left of a name once case, width and spacing are ignored. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

export function isSameName(first: string, second: string): boolean {
  return nameKey(first) === nameKey(second);
}
