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
  settings: { setting: Setting; fields: FieldDiff<Corner | Axle>[] }[];
  wing: FieldDiff | null;
  extras: FieldDiff[];
  changeCount: number;
}

type Places = Partial<Record<Corner | Axle, number | null>>;

function isFilledIn({ from, to }: FieldDiff): boolean {
  return from !== null || to !== null;
}

function diffPlaces(fromPlaces: Places, toPlaces: Places): FieldDiff<Corner | Axle>[] {
  return (Object.keys(fromPlaces) as (Corner | Axle)[]).map((name) => {
    const from = fromPlaces[name] ?? null;
    const to = toPlaces[name] ?? null;
    return {
      name,
      from: from === null ? null : formatSetting(from),
      to: to === null ? null : formatSetting(to),
      isChanged: from !== to,
      change: from === to ? null : formatChange(from, to),
    };
  });
}

/** Letter case and spacing aren't changes. */
function plain(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

function diffText(name: string, from: string | null, to: string | null): FieldDiff {
  const isChanged = from === null || to === null ? from !== to : plain(from) !== plain(to);
  return { name, from, to, isChanged, change: null };
}

/** Pairs free rows by name, wherever they are on the sheet. Rows of one name pair in order. */
function diffExtras(from: Sheet['extras'], to: Sheet['extras']): FieldDiff[] {
  const unpaired = new Set(from);
  const kept = to.map(({ key, value }) => {
    const pair = [...unpaired].find((row) => plain(row.key) === plain(key));
    if (pair) unpaired.delete(pair);
    return diffText(key, pair?.value ?? null, value);
  });
  return [...kept, ...[...unpaired].map(({ key, value }) => diffText(key, value, null))];
}

/** Every field that either sheet fills in. */
export function diffSheets(from: Sheet, to: Sheet, unit: PressureUnit): SheetDiff {
  const [before, after] = [settingsOf(from, unit), settingsOf(to, unit)];
  const settings = (Object.keys(before) as Setting[])
    .map((setting) => ({
      setting,
      fields: diffPlaces(before[setting], after[setting]).filter(isFilledIn),
    }))
    .filter(({ fields }) => fields.length > 0);
  const wing = diffText('wing', from.wing, to.wing);
  const extras = diffExtras(from.extras, to.extras);
  const fields = [...settings.flatMap((group) => group.fields), wing, ...extras];

  return {
    settings,
    wing: isFilledIn(wing) ? wing : null,
    extras,
    changeCount: fields.filter((field) => field.isChanged).length,
  };
}
