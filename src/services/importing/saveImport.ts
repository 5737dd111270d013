import type { Videos } from '../../device/files';
import { madeUpStartMs } from '../../domain/importing/madeUpStart';
import type { Counted } from '../../domain/importing/sameRun';
import { planLine, type LineChoice } from '../../domain/laps/linePlan';
import type { JobOptions } from '../../domain/longJob';
import type { Transaction } from '../database/database';
import { getRow } from '../database/rows';
import { findLastSession } from '../logbook/events';
import { saveSession } from '../logbook/sessions';
import { supersede } from '../runs/sameRun';
import { moveLayoutLine } from '../timing/retime';
import { findSameRunOn, ownStartMs } from './findSameRun';
import { keepChapter } from './keptVideos';
import { lineSettingOf, type ImportDraft } from './prepareImport';
import { ensureTarget, type ImportTarget } from './target';

/** What the driver confirmed. */
export interface ImportDecision extends ImportTarget {
  line: LineChoice;
  /** Null if the driver wasn't asked. A timing that has arrived since then keeps counting. */
  counted: Counted | null;
  keepsVideo: boolean;
}

/** What Confirm saves if the driver changes nothing. */
export function suggestedDecision({ target }: ImportDraft): ImportDecision {
  return { ...target, line: { ownLine: null, scope: 'session' }, counted: null, keepsVideo: true };
}

async function storeChapters(
  { query }: Transaction,
  sessionId: string,
  { recording, picked }: ImportDraft,
): Promise<void> {
  for (const [position, { fileIndex, startMs, durationMs }] of recording.chapters.entries()) {
    const { name } = picked[fileIndex]!;
    await query
      .insertInto('sessionVideos')
      .values({ sessionId, position, name, startMs, durationMs })
      .execute();
  }
}

/** Saves an import whole, with its event, track and line, and gives the session's id. */
export async function saveImport(
  tx: Transaction,
  videos: Videos,
  draft: ImportDraft,
  decision: ImportDecision,
  options?: JobOptions,
): Promise<string> {
  const { trace, source, statedRateHz: rateHz, chapters } = draft.recording;
  const event = await getRow(tx, 'events', await ensureTarget(tx, decision));
  const setting = lineSettingOf(draft, await getRow(tx, 'layouts', event.layoutId));
  const sameRun =
    decision.counted === 'both' ? null : await findSameRunOn(tx, draft.file, event.date);
  const rivals = sameRun?.rivals ?? [];
  const knownStartMs = sameRun?.startedAtMs ?? ownStartMs({ ...draft.file, date: event.date });
  const startMs = knownStartMs ?? madeUpStartMs(event.date, await findLastSession(tx, event.id));

  const { line, movesLayoutLine } = planLine(setting, decision.line);
  if (line && movesLayoutLine) await moveLayoutLine(tx, event.layoutId, line, options);

  const id = tx.newId();
  const start = {
    startedAt: new Date(startMs).toISOString(),
    isStartMadeUp: knownStartMs === null,
  };
  const supersededBy = decision.counted === 'file' ? null : rivals[0]?.id;
  await storeChapters(tx, id, draft);
  const session = { id, eventId: event.id, source, ...start, rateHz, supersededBy };
  await saveSession(tx, session, { trace, line });
  if (!supersededBy) for (const rival of rivals) await supersede(tx, rival.id, id);

  // Last, since a rollback can't undo moving a file.
  for (const [position, { fileIndex }] of decision.keepsVideo ? chapters.entries() : []) {
    await keepChapter(tx, videos, { sessionId: id, position }, draft.picked[fileIndex]!);
  }
  return id;
}
