import type { Consumable } from '../../domain/rows';
import { measurementOf } from '../../domain/wear/partTimes';

/** The consumable editor's fields, as typed. */
export type TypedPart = Pick<Consumable, 'type' | 'axle' | 'label' | 'unit' | 'installedOn'> & {
  tracking: 'measurement' | 'serviceLife';
  hoursAtInstall: string;
  startValue: string;
  /** Blank until the part is measured. */
  currentValue: string;
  minValue: string;
  measuredOn: string;
  serviceLifeHours: string;
};

export function blankPart(today: string): TypedPart {
  return {
    type: 'pads',
    axle: null,
    label: '',
    installedOn: today,
    hoursAtInstall: '',
    tracking: 'measurement',
    startValue: '',
    currentValue: '',
    minValue: '',
    unit: 'mm',
    measuredOn: today,
    serviceLifeHours: '',
  };
}

export function typedPart(part: Consumable, today: string): TypedPart {
  const measurement = measurementOf(part);
  return {
    type: part.type,
    axle: part.axle,
    label: part.label,
    installedOn: part.installedOn,
    hoursAtInstall: String(part.hoursAtInstall ?? ''),
    tracking: part.startValue === null ? 'serviceLife' : 'measurement',
    startValue: String(part.startValue ?? ''),
    currentValue: measurement ? String(part.currentValue ?? '') : '',
    minValue: String(part.minValue ?? ''),
    unit: part.unit,
    measuredOn: measurement?.date ?? today,
    serviceLifeHours: String(part.serviceLifeHours ?? ''),
  };
}

/** A new part of the same kind, going on today. */
export function typedSuccessor(part: Consumable, today: string): TypedPart {
  const unworn = { installedOn: today, measuredOn: today, hoursAtInstall: '', currentValue: '' };
  return { ...typedPart(part, today), ...unworn };
}
