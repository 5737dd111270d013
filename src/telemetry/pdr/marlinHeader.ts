import { findBox, requireBox } from '../mp4/boxes';
import { codeAt, partOf, textOf, upToNul } from '../mp4/fields';
import { parseCarClock } from './pdrRecording';

export const CHANNEL_NUMBER_MASK = 0x0fffffff;
const CHANNEL_ENTRY_BYTES = 448;
/** A car lists under a hundred. */
const MOST_CHANNELS = 1024;

const VALUE_BYTES_OF_KIND: Record<string, number> = {
  strs: 64,
  lang: 64,
  strl: 256,
  time: 32,
  date: 32,
  tmzn: 32,
  tstm: 8,
  focc: 4,
  'kvp\0': 320,
};

export interface MarlinChannel {
  number: number;
  name: string;
  /** What a difference counts from until the channel has had a full record. */
  initialRaw: number;
  scale: number;
  offset: number;
}

interface MarlinHeader {
  channels: MarlinChannel[];
  filmedAtMs: number | null;
}

function parseChannels(mrld: DataView): MarlinChannel[] {
  const count = Math.min(Math.floor(mrld.byteLength / CHANNEL_ENTRY_BYTES), MOST_CHANNELS);
  return Array.from({ length: count }, (_, index) => {
    const entry = partOf(mrld, index * CHANNEL_ENTRY_BYTES, CHANNEL_ENTRY_BYTES);
    return {
      number: entry.getUint32(0) & CHANNEL_NUMBER_MASK,
      name: textOf(upToNul(partOf(entry, 128, 64), 0)),
      initialRaw: Math.trunc((entry.getInt32(88) + entry.getInt32(92)) / 2),
      scale: entry.getFloat64(112),
      offset: entry.getFloat64(120),
    };
  });
}

/** `mrlv` is a run of a key, a kind, and a value whose length the kind fixes. */
function parseFilmedAt(mrlv: DataView): number | null {
  const values = new Map<string, string>();
  let at = 0;
  while (at + 8 <= mrlv.byteLength) {
    const length = VALUE_BYTES_OF_KIND[codeAt(mrlv, at + 4)];
    if (length === undefined || at + 8 + length > mrlv.byteLength) break;
    values.set(codeAt(mrlv, at), textOf(upToNul(partOf(mrlv, at + 8, length), 0)));
    at += 8 + length;
  }
  return (
    parseCarClock(`${values.get('ldat')}T${values.get('ltim')}`) ??
    parseCarClock(`${values.get('date')}T${values.get('time')}`)
  );
}

export function parseMarlinHeader(description: DataView): MarlinHeader {
  const mrlv = findBox(description, 'mrlv');
  return {
    channels: parseChannels(requireBox(description, 'mrld')),
    filmedAtMs: mrlv ? parseFilmedAt(mrlv) : null,
  };
}
