import type { User } from './rows';

export type UnitSystem = User['units'];
export type PressureUnit = User['pressureUnit'];

/** A unit for display. Multiply a stored value by `perStored` to get it. */
export interface DisplayUnit {
  symbol: string;
  perStored: number;
}

/** Speeds are stored in metres a second. */
export const SPEED_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'km/h', perStored: 3.6 },
  imperial: { symbol: 'mph', perStored: 1 / 0.44704 },
};

/** Distances are stored in metres. */
export const DISTANCE_UNITS: Record<UnitSystem, DisplayUnit> = {
  metric: { symbol: 'm', perStored: 1 },
  imperial: { symbol: 'ft', perStored: 1 / 0.3048 },
};

/** Pressures are stored in psi. */
export const PRESSURE_UNITS: Record<PressureUnit, DisplayUnit> = {
  psi: { symbol: 'psi', perStored: 1 },
  bar: { symbol: 'bar', perStored: 0.0689475729 },
};
