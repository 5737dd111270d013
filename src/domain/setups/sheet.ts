import { setupRow, type Conditions, type Setup } from '../rows';
import type { PressureUnit } from '../units';
import { shownPressure, storedPressure } from './pressures';

export const CORNERS = ['frontLeft', 'frontRight', 'rearLeft', 'rearRight'] as const;
export const AXLES = ['front', 'rear'] as const;

export type Corner = (typeof CORNERS)[number];
export type Axle = (typeof AXLES)[number];

/** What a driver writes on a setup sheet. */
export type Sheet = Pick<Setup, 'pressures' | 'alignment' | 'dampers' | 'wing' | 'extras'>;

export const BLANK_SHEET: Sheet = setupRow
  .pick({ pressures: true, alignment: true, dampers: true, wing: true, extras: true })
  .parse({});

/** A sheet's numbers by setting and place on the car, as numbers or as typed. */
export type Settings<Value = number | null> = {
  cold: Record<Corner, Value>;
  hot: Record<Corner, Value>;
  camber: Record<Corner, Value>;
  toe: Record<Axle, Value>;
  caster: Record<'front', Value>;
  bump: Record<Axle, Value>;
  rebound: Record<Axle, Value>;
};

export type Setting = keyof Settings;

/** An event that has a sheet, and what its laps came to. */
export interface SheetEvent {
  eventId: string;
  date: string;
  layoutId: string;
  place: string;
  carId: string | null;
  carName: string | null;
  lapCount: number;
  bestLapMs: number | null;
  averageLapMs: number | null;
}

export interface ComparedEvent extends SheetEvent {
  sheet: Sheet;
  conditions: Conditions[];
}

export function mapPlaces<Place extends string, From, To>(
  values: Record<Place, From>,
  convert: (value: From, place: Place) => To,
): Record<Place, To> {
  const places = Object.keys(values) as Place[];
  const entries = places.map((place) => [place, convert(values[place], place)]);
  return Object.fromEntries(entries);
}

/** A sheet's numbers as the driver reads them. */
export function settingsOf({ pressures, alignment, dampers }: Sheet, unit: PressureUnit): Settings {
  return {
    cold: mapPlaces(pressures.cold, (psi) => shownPressure(psi, unit)),
    hot: mapPlaces(pressures.hot, (psi) => shownPressure(psi, unit)),
    camber: alignment.camber,
    toe: alignment.toe,
    caster: { front: alignment.caster },
    bump: dampers.bump,
    rebound: dampers.rebound,
  };
}

export type EditedSheet = Settings & Pick<Sheet, 'wing' | 'extras'>;

/** The sheet to store after the driver edited `opened` in their own pressure unit. */
export function sheetOf(edited: EditedSheet, unit: PressureUnit, opened: Sheet): Sheet {
  const { camber, toe, caster, bump, rebound, wing, extras } = edited;
  const inPsi = (when: 'cold' | 'hot'): Settings['cold'] =>
    mapPlaces(edited[when], (typed, corner) =>
      storedPressure(typed, unit, opened.pressures[when][corner]),
    );
  return {
    pressures: { cold: inPsi('cold'), hot: inPsi('hot') },
    alignment: { camber, toe, caster: caster.front },
    dampers: { bump, rebound },
    wing,
    extras,
  };
}
