import { joinFacts } from '../../domain/names';
import type { Consumable } from '../../domain/rows';
import { goesByLabel } from '../../domain/wear/parts';
import { roundDriven, roundLeft } from '../../domain/wear/rounding';
import type { Wear, WearStatus } from '../../domain/wear/wear';
import type { Strings } from '../../i18n';
import type { ColorName } from '../../theme';

export const WEAR_COLORS: Record<WearStatus, ColorName> = {
  replaceNow: 'slower',
  low: 'caution',
  good: 'brandInk',
  notEnoughData: 'inkSoft',
};

/** "Front pads" or "Tires". A fluid or other part goes by its own name. */
export function partName({ garage }: Strings, { type, axle, label }: Consumable): string {
  const { types, axles, onAxle } = garage.part;
  if (!goesByLabel({ type })) return axle ? onAxle(axles[axle], types[type]) : types[type];
  return joinFacts(label || types[type], axle && axles[axle]);
}

/** The brand and model, unless `partName` already says it. */
export function partBrand(part: Consumable): string {
  return goesByLabel(part) ? '' : part.label;
}

export function drivenHours({ garage }: Strings, hours: number): string {
  return garage.hours(roundDriven(hours));
}

/** "5 h left", "Replace now" or "Not enough data". */
export function wearState({ garage }: Strings, { status, hoursLeft }: Wear): string {
  if (hoursLeft === null) return garage.wear.notEnoughData;
  if (status === 'replaceNow') return garage.wear.replaceNow;
  return garage.wear.left(garage.hours(roundLeft(hoursLeft)));
}
