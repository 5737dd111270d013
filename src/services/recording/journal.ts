import type { GpsFix } from '../../device/recording';
import type { TimingLine } from '../../domain/laps/timingLine';
import { inBatches } from '../database/batches';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import type { Reader } from '../database/schema';

// These writes go straight to `query`: `write` would make every screen read again each second.

const MEMO_KEY = 'recording';

/** What a recording must remember across a kill, besides its fixes. */
export interface Memo {
  /** The unnamed track that Start added, if it added one. */
  addedTrackId: string | null;
  /** The driver didn't choose that track, so the car may yet turn out to be at a known one. */
  isTrackGuessed: boolean;
  provisionalLine: TimingLine | null;
  /** Added to each fix's timestamp, to make up for changes to the phone's clock. */
  clockShiftMs: number;
  notifiedPromptIds: string[];
  answeredPromptIds: string[];
}

export const BLANK_MEMO: Memo = {
  addedTrackId: null,
  isTrackGuessed: false,
  provisionalLine: null,
  clockShiftMs: 0,
  notifiedPromptIds: [],
  answeredPromptIds: [],
};

export async function readMemo(reader: Reader): Promise<Memo> {
  return (await readLocalValue<Memo>(reader, MEMO_KEY)) ?? BLANK_MEMO;
}

export function writeMemo(reader: Reader, memo: Memo): Promise<void> {
  return writeLocalValue(reader, MEMO_KEY, memo);
}

/** Safe to repeat: a fix is keyed by its time. */
export async function writeFixes(
  { query }: Reader,
  sessionId: string,
  fixes: readonly GpsFix[],
): Promise<void> {
  for (const batch of inBatches(fixes)) {
    const rows = batch.map((fix) => ({ sessionId, ...fix }));
    await query.insertInto('liveFixes').orIgnore().values(rows).execute();
  }
}

export function readFixes({ query }: Reader, sessionId: string): Promise<GpsFix[]> {
  return query
    .selectFrom('liveFixes')
    .select(['timestampMs', 'lat', 'lon', 'speedMps', 'accuracyM'])
    .where('sessionId', '=', sessionId)
    .orderBy('timestampMs')
    .execute();
}
