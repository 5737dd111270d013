import { isSameName } from '../names';
import type { PressureUnit } from '../units';
import { formatChange, formatSetting } from './figures';
import { settingsOf, type Axle, type Corner, type Setting, type Sheet } from './sheet';

/** One field of two sheets. Null is a field left blank. */
export interface FieldDiff<Name = string> {
  name: Name;
  from: string | null;
  to: string | null;
  isChanged: boolean;
  /** By how much a number changed. */
  change: string | null;
}

export interface SheetDiff {
  settings: FieldDiff<{ setting: Setting; place: Corner | Axle }>[];
  wing: FieldDiff | null;
  extras: FieldDiff[];
}

type Places = Partial<Record<Corner | Axle, number | null>>;

function isFilledIn({ from, to }: FieldDiff<unknown>): boolean {
  return from !== null || to !== null;
}

function diffPlaces(setting: Setting, fromPlaces: Places, toPlaces: Places): SheetDiff['settings'] {
  return (Object.keys(fromPlaces) as (Corner | Axle)[]).map((place) => {
    const from = fromPlaces[place] ?? null;
    const to = toPlaces[place] ?? null;
    return {
      name: { setting, place },
      from: from === null ? null : formatSetting(from),
      to: to === null ? null : formatSetting(to),
      isChanged: from !== to,
      change: from === to ? null : formatChange(from, to),
    };
  });
}

function diffText(name: string, from: string | null, to: string | null): FieldDiff {
  const isChanged = from === null || to === null ? from !== to : !isSameName(from, to);
  return { name, from, to, isChanged, change: null };
}

/** Pairs free rows by name, wherever they are on the sheet. Rows of one name pair in order. */
function diffExtras(from: Sheet['extras'], to: Sheet['extras']): FieldDiff[] {
  const unpaired = new Set(from);
  const kept = to.map(({ key, value }) => {
    const pair = [...unpaired].find((row) => isSameName(row.key, key));
    if (pair) unpaired.delete(pair);
    return diffText(key, pair?.value ?? null, value);
  });
  return [...kept, ...[...unpaired].map(({ key, value }) => diffText(key, value, null))];
}

/** Every field that either sheet fills in. */
export function diffSheets(from: Sheet, to: Sheet, unit: PressureUnit): SheetDiff {
  const [before, after] = [settingsOf(from, unit), settingsOf(to, unit)];
  const settings = (Object.keys(before) as Setting[]).flatMap((setting) =>
    diffPlaces(setting, before[setting], after[setting]),
  );
  const wing = diffText('wing', from.wing, to.wing);
  return {
    settings: settings.filter(isFilledIn),
    wing: isFilledIn(wing) ? wing : null,
    extras: diffExtras(from.extras, to.extras),
  };
}
