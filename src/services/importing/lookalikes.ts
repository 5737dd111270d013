import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import {
  AGREEING_SHARE,
  agreementOf,
  countSameLaps,
  createShareCeiling,
  haveSamePath,
  isBeyondChance,
  showsOneRun,
  type LapAgreement,
} from '../../domain/importing/sameRun';
import { timedLapsOf, type CutLap } from '../../domain/laps/lap';
import type { Checkpoint } from '../../domain/longJob';
import type { Session } from '../../domain/rows';
import { durationMsOf, type Trace } from '../../domain/traces/trace';
import type { Reader } from '../database/schema';
import { listLaps } from '../logbook/laps';
import { hasTrace, loadTrace } from '../logbook/traces';

/** Low, because one missed crossing puts every later lap out of step. */
const SUSPECT_SHARE = 0.4;
/** Each one's trace may have to be loaded. */
const MOST_COMPARED = 8;

export interface TimedFile {
  trace: Trace;
  /** Without the out-lap. */
  laps: readonly CutLap[];
  startedAtMs: number | null;
  /** The file's own, or the one that the driver chose. */
  date: string | null;
}

type Candidate = Pick<Session, 'id' | 'durationMs'> & { date: string; lapTimes: string };
type Suspect = Candidate & { lapTimesMs: number[]; agreement: LapAgreement; isAsLong: boolean };

/** A session that holds the same driving as a file. */
interface Lookalike {
  sessionId: string;
  /** How far into the session the file starts. Null if the session has no trace here. */
  offsetMs: number | null;
}

/** Every session, as a file's date can be the day that it was exported. */
function listCandidates({ query }: Reader): Promise<Candidate[]> {
  const lapTimes = sql<string>`(select json_group_array(timeMs) from (
    select timeMs from laps
    where sessionId = sessions.id and deletedAt is null and number > 0 order by number))`;
  return query
    .selectFrom('shownSessions as sessions')
    .innerJoin('events', 'events.id', 'sessions.eventId')
    .select(['sessions.id', 'durationMs', 'date', lapTimes.as('lapTimes')])
    .execute();
}

function lapTimesMsOf({ laps }: TimedFile): number[] {
  return laps.map((lap) => lap.timeMs);
}

function mayBeOn(eventDate: string, fileDate: string | null): boolean {
  return (
    fileDate === null || Math.abs(Date.parse(eventDate) - Date.parse(fileDate)) <= millisecondsInDay
  );
}

/** The likeliest sessions first, going by lap times and length. */
async function listSuspects(
  reader: Reader,
  file: TimedFile,
  checkpoint: Checkpoint,
): Promise<Suspect[]> {
  const durationMs = Math.round(durationMsOf(file.trace));
  const fileTimesMs = lapTimesMsOf(file);
  const shareCeilingOf = createShareCeiling(fileTimesMs);
  const suspects: Suspect[] = [];
  for (const candidate of await listCandidates(reader)) {
    await checkpoint(1);
    const leastShare = mayBeOn(candidate.date, file.date) ? SUSPECT_SHARE : AGREEING_SHARE;
    const lapTimesMs: number[] = JSON.parse(candidate.lapTimes);
    const isAsLong = candidate.durationMs === durationMs;
    if (!isAsLong && shareCeilingOf(lapTimesMs) < leastShare) continue;
    const agreement = agreementOf(fileTimesMs, lapTimesMs, leastShare);
    const isLikely = agreement.share >= leastShare;
    if (isAsLong || isLikely) suspects.push({ ...candidate, lapTimesMs, agreement, isAsLong });
  }
  return suspects.sort(
    (a, b) => Number(b.isAsLong) - Number(a.isAsLong) || b.agreement.count - a.agreement.count,
  );
}

/** How far into the suspect the file starts. Null if too few laps agree when it is put there. */
async function offsetMsOf(
  reader: Reader,
  file: TimedFile,
  suspect: Suspect,
): Promise<number | null> {
  if (suspect.isAsLong) return 0;
  const { firstIndex, secondIndex } = suspect.agreement;
  const laps = timedLapsOf(await listLaps(reader, suspect.id));
  const offsetMs = (laps[secondIndex]?.startMs ?? 0) - file.laps[firstIndex]!.startMs;
  const count = countSameLaps(file.laps, laps, offsetMs);
  return isBeyondChance(lapTimesMsOf(file), suspect.lapTimesMs, count) ? offsetMs : null;
}

function agreesWithoutPath(file: TimedFile, suspect: Suspect): boolean {
  if (suspect.isAsLong) return suspect.agreement.share >= AGREEING_SHARE;
  return suspect.date === file.date && showsOneRun(lapTimesMsOf(file), suspect.lapTimesMs);
}

async function confirm(
  reader: Reader,
  file: TimedFile,
  suspect: Suspect,
): Promise<Lookalike | null> {
  const sessionId = suspect.id;
  if (!(await hasTrace(reader, sessionId))) {
    return agreesWithoutPath(file, suspect) ? { sessionId, offsetMs: null } : null;
  }
  const offsetMs = await offsetMsOf(reader, file, suspect);
  if (offsetMs === null) return null;
  const trace = await loadTrace(reader, sessionId);
  return trace && haveSamePath(file.trace, trace, offsetMs) ? { sessionId, offsetMs } : null;
}

/** Looks at the driving alone, since a file's clock can be missing or in an unknown time zone. */
export async function findLookalikes(
  reader: Reader,
  file: TimedFile,
  checkpoint: Checkpoint,
): Promise<Lookalike[]> {
  const lookalikes: Lookalike[] = [];
  for (const suspect of (await listSuspects(reader, file, checkpoint)).slice(0, MOST_COMPARED)) {
    const lookalike = await confirm(reader, file, suspect);
    if (lookalike) lookalikes.push(lookalike);
  }
  return lookalikes;
}
