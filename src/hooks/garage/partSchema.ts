import { z } from 'zod';
import { consumableRow, type Consumable } from '../../domain/rows';
import { roundDriven } from '../../domain/wear/rounding';
import type { Strings } from '../../i18n';
import type { PartFields } from '../../services/garage/partChanges';
import { optionalName, optionalNumber } from '../forms/fields';
import type { TypedPart } from './typedPart';

export const MEASUREMENT_RANGE = { min: 0, max: 100_000 };
const CAR_HOURS_RANGE = { min: 0, max: 10_000 };
const SERVICE_LIFE_RANGE = { min: 0.1, max: 10_000 };

export interface PartContext {
  today: string;
  carHours: number;
  edited: Consumable | null;
  replaced: Consumable | null;
}

type Checked = Pick<TypedPart, 'type' | 'axle' | 'tracking' | 'installedOn' | 'measuredOn'> &
  Pick<
    Consumable,
    'startValue' | 'currentValue' | 'minValue' | 'serviceLifeHours' | 'hoursAtInstall'
  > &
  Record<'label' | 'unit', string | null>;

/** A field, whether it is wrong, and what to say if it is. */
type Check = [field: keyof TypedPart, isWrong: boolean, message: string];

/** Whatever was typed for the other way of tracking is out of sight, so it mustn't count. */
function withoutHiddenFields(typed: TypedPart): TypedPart {
  if (typed.tracking === 'measurement') return { ...typed, serviceLifeHours: '' };
  return { ...typed, startValue: '', currentValue: '', minValue: '', unit: '' };
}

function checkValues({ common, garage }: Strings, part: Checked, carHours: number): Check[] {
  const { startValue, minValue, hoursAtInstall } = part;
  const { required } = common.form;
  const { errors } = garage.part;
  const isMeasured = part.tracking === 'measurement';
  const shownHours = roundDriven(carHours);
  return [
    ['label', part.type === 'other' && part.label === null, required],
    ['startValue', isMeasured && startValue === null, required],
    ['minValue', isMeasured && minValue === null, required],
    ['minValue', (minValue ?? 0) >= (startValue ?? Infinity), errors.minimumTooHigh],
    ['unit', isMeasured && part.unit === null, required],
    ['serviceLifeHours', !isMeasured && part.serviceLifeHours === null, required],
    [
      'hoursAtInstall',
      (hoursAtInstall ?? 0) > Math.max(carHours, shownHours),
      errors.overCarHours(garage.hours(shownHours)),
    ],
  ];
}

function checkDates({ common, garage }: Strings, part: Checked, context: PartContext): Check[] {
  const { installedOn, measuredOn } = part;
  const { errors } = garage.part;
  const hasReading = part.currentValue !== null;
  const earliest = context.replaced?.installedOn ?? installedOn;
  const latest = context.edited?.replacedOn ?? installedOn;
  return [
    ['installedOn', installedOn > context.today, errors.future],
    ['installedOn', installedOn < earliest, errors.beforePredecessor(common.date(earliest))],
    ['installedOn', installedOn > latest, errors.afterReplacement(common.date(latest))],
    ['measuredOn', hasReading && measuredOn > context.today, errors.future],
    ['measuredOn', hasReading && measuredOn < installedOn, errors.beforeInstall],
  ];
}

function toFields({ tracking, ...part }: Checked): PartFields {
  return {
    ...part,
    label: part.label ?? '',
    unit: part.unit ?? '',
    currentValue: part.currentValue ?? part.startValue,
    measuredOn: part.currentValue === null ? null : part.measuredOn,
  };
}

export function partSchema(
  strings: Strings,
  context: PartContext,
): z.ZodType<PartFields, TypedPart> {
  const eachField = z.object({
    type: consumableRow.shape.type,
    axle: consumableRow.shape.axle.unwrap(),
    label: optionalName(strings),
    installedOn: z.string(),
    hoursAtInstall: optionalNumber(strings, CAR_HOURS_RANGE),
    tracking: z.enum(['measurement', 'serviceLife']),
    startValue: optionalNumber(strings, MEASUREMENT_RANGE),
    currentValue: optionalNumber(strings, MEASUREMENT_RANGE),
    minValue: optionalNumber(strings, MEASUREMENT_RANGE),
    unit: optionalName(strings),
    measuredOn: z.string(),
    serviceLifeHours: optionalNumber(strings, SERVICE_LIFE_RANGE),
  });

  return z
    .transform(withoutHiddenFields)
    .pipe(eachField)
    .superRefine((part, issues) => {
      const checks = [
        ...checkValues(strings, part, context.carHours),
        ...checkDates(strings, part, context),
      ];
      for (const [field, isWrong, message] of checks) {
        if (isWrong) issues.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform(toFields);
}
