import type { Draft } from '../../src/services/database/rows';
import { demoId, GR86, MX5 } from './ids';

type Part = Omit<Draft<'consumables'>, 'id'>;
type PartKind = Omit<Part, 'carId' | 'installedOn'>;

export const CARS: Draft<'cars'>[] = [
  { id: MX5, make: 'Mazda', model: 'MX-5', year: 2016 },
  { id: GR86, make: 'Toyota', model: 'GR86', year: 2022 },
];

export function planMods(firstYear: number): Draft<'mods'>[] {
  const [first, second, third] = [firstYear, firstYear + 1, firstYear + 2];
  const mods = [
    { carId: MX5, name: 'Braided brake lines', installedOn: `${first}-07-06` },
    { carId: MX5, name: 'Coilovers', installedOn: `${second}-02-15`, notes: '7 and 4 kg/mm.' },
    { carId: GR86, name: 'Oil cooler', installedOn: `${second}-07-12` },
    { carId: GR86, name: 'Camber bolts', installedOn: `${second}-09-06` },
    { carId: GR86, name: 'Two-way coilovers', installedOn: `${third}-02-21` },
    { carId: GR86, name: 'Rear wing', installedOn: `${third}-09-05`, notes: 'Check the bolts.' },
  ];
  return mods.map((mod, number) => ({ ...mod, id: demoId('mod', number) }));
}

function pads(label: string, axle: 'front' | 'rear', currentValue: number): PartKind {
  return { type: 'pads', label, axle, startValue: 11, currentValue, minValue: 3, unit: 'mm' };
}

function tires(label: string, currentValue: number): PartKind {
  return { type: 'tires', label, startValue: 7, currentValue, minValue: 2, unit: 'mm' };
}

function fluid(label: string, serviceLifeHours: number): PartKind {
  return { type: 'fluid', label, serviceLifeHours };
}

function fitted(carId: string, kind: PartKind, installedOn: string, measuredOn?: string): Part {
  return { ...kind, carId, installedOn, measuredOn };
}

function usedUp(carId: string, kind: PartKind, installedOn: string, replacedOn: string): Part {
  return { ...fitted(carId, kind, installedOn, replacedOn), replacedOn };
}

/** The GR86's front pads are nearly due. */
export function planParts(firstYear: number): Draft<'consumables'>[] {
  const [first, second, third] = [firstYear, firstYear + 1, firstYear + 2];
  const parts = [
    usedUp(MX5, pads('Road pads', 'front', 3.5), `${first}-03-02`, `${first}-07-06`),
    fitted(MX5, pads('Fast-road pads', 'front', 6), `${first}-07-06`, `${third}-07-19`),
    fitted(MX5, tires('205/45 R17 sport', 4.8), `${second}-03-08`, `${third}-07-19`),
    fitted(MX5, fluid('DOT 4 racing fluid', 6), `${third}-07-04`),

    usedUp(GR86, pads('Road pads', 'front', 3.2), `${second}-07-05`, `${third}-02-21`),
    usedUp(GR86, tires('215/40 R18 road', 2.4), `${second}-07-05`, `${third}-05-09`),
    fitted(GR86, pads('Track pads', 'front', 4.8), `${third}-02-21`, `${third}-09-20`),
    fitted(GR86, pads('Track pads', 'rear', 8), `${third}-02-21`, `${third}-09-20`),
    fitted(GR86, tires('235/40 R18 semi-slick', 4.6), `${third}-05-09`, `${third}-10-25`),
    fitted(GR86, fluid('DOT 4 racing fluid', 6), `${third}-06-06`),
    fitted(GR86, fluid('5W-30 engine oil', 4), `${third}-09-05`),
  ];
  return parts.map((part, number) => ({ ...part, id: demoId('part', number) }));
}
