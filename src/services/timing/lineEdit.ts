import { cutLaps } from '../../domain/laps/cutLaps';
import { timedLapsOf } from '../../domain/laps/lap';
import { fitOf, givesLaps } from '../../domain/laps/layoutFit';
import { lineAcrossTrace } from '../../domain/laps/lineAcrossTrace';
import type { LineChoice, LinePlan, LineSetting } from '../../domain/laps/linePlan';
import { suggestLineInSteps } from '../../domain/laps/suggestLine';
import { lineOf, type TimingLine } from '../../domain/laps/timingLine';
import { createCheckpoint, type JobOptions } from '../../domain/longJob';
import type { Lap } from '../../domain/rows';
import { positionAt } from '../../domain/traces/measures';
import type { Transaction } from '../database/database';
import { findUndeleted } from '../database/rows';
import type { Reader } from '../database/schema';
import { listLaps } from '../logbook/laps';
import { placeOfEvent, type Place } from '../logbook/places';
import { isImported, timeSession } from '../logbook/sessions';
import { listTracedSessionIds, loadTrace } from '../logbook/traces';
import { moveLayoutLine } from './retime';

/** A saved session whose line is being confirmed or moved. */
export interface LineEdit extends LineSetting {
  sessionId: string;
  layout: Place;
  savedLaps: Lap[];
  otherSessionCount: number;
  initialChoice: LineChoice;
}

/** A session stores no line, but its laps start on the one that timed them. */
function ownLineOf(setting: LineSetting, savedLaps: readonly Lap[]): TimingLine | null {
  const { trace, layout, isImported } = setting;
  const startMs = timedLapsOf(savedLaps).at(-1)?.startMs ?? null;
  if (startMs === null) return null;
  const layoutLine = lineOf(layout);
  const laps = layoutLine
    ? cutLaps(trace, layoutLine, { lengthM: layout.lengthM, isImported })
    : [];
  if (laps.some((lap) => lap.startMs === startMs)) return null;
  return lineAcrossTrace(trace, positionAt(trace, startMs));
}

/** Null for a session that isn't in the logbook. */
export async function loadLineEdit(
  reader: Reader,
  sessionId: string,
): Promise<LineEdit | 'noTrace' | null> {
  const session = await findUndeleted(reader, 'sessions', sessionId);
  if (!session) return null;
  const trace = await loadTrace(reader, sessionId);
  if (!trace) return 'noTrace';

  const layout = await placeOfEvent(reader, session.eventId);
  const fit = fitOf(trace, layout);
  const savedLaps = await listLaps(reader, sessionId);
  const suggestedLine = givesLaps(fit)
    ? null
    : await suggestLineInSteps(trace, {}, createCheckpoint());
  const setting = { trace, isImported: isImported(session), layout, fit, suggestedLine };
  const otherSessionCount = (await listTracedSessionIds(reader, layout.id)).length - 1;
  const ownLine = ownLineOf(setting, savedLaps);
  const scope = givesLaps(fit) && !ownLine ? 'layout' : 'session';
  return { ...setting, sessionId, savedLaps, otherSessionCount, initialChoice: { ownLine, scope } };
}

export async function saveLineEdit(
  tx: Transaction,
  { sessionId, trace, layout }: LineEdit,
  { line, movesLayoutLine }: LinePlan,
  options?: JobOptions,
): Promise<void> {
  if (line && movesLayoutLine) await moveLayoutLine(tx, layout.id, line, options);
  else await timeSession(tx, sessionId, { trace, line });
}
