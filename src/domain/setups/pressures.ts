import { PRESSURE_UNITS, type PressureUnit } from '../units';

/** What a gauge shows, for a pressure that was typed in the other unit. */
const GAUGE_DECIMALS = { psi: 1, bar: 2 } as const;
const TYPED_DECIMALS = 3;

/** A stored pressure in the driver's unit. One that was typed in that unit reads back as typed. */
export function shownPressure(psi: number | null, unit: PressureUnit): number | null {
  if (psi === null) return null;
  const exact = psi * PRESSURE_UNITS[unit].perStored;
  const asTyped = Number(exact.toFixed(TYPED_DECIMALS));
  return Math.abs(exact - asTyped) < 1e-9 ? asTyped : Number(exact.toFixed(GAUGE_DECIMALS[unit]));
}

/** The psi to store. A field left as it was shown keeps its stored value, free of rounding. */
export function storedPressure(
  typed: number | null,
  unit: PressureUnit,
  storedPsi: number | null,
): number | null {
  if (typed === shownPressure(storedPsi, unit)) return storedPsi;
  return typed === null ? null : typed / PRESSURE_UNITS[unit].perStored;
}
