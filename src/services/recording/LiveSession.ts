import type { Clock } from '../../device/Device';
import type { GpsFix } from '../../device/recording';
import { isTimed } from '../../domain/laps/lap';
import type { LiveRecording, PromptKind } from '../../domain/liveRecording';
import type { Database } from '../database/database';
import { ClockWatch } from './ClockWatch';
import { listVisitedPlaces, nearestLayoutId } from './destination';
import { readFixes, readMemo } from './journal';
import { JournalWriter } from './JournalWriter';
import { LapTimer } from './LapTimer';
import { duePrompts, FORGOTTEN_MS, type Prompt } from './prompts';
import { Reception } from './Reception';
import {
  discardSession,
  finaliseSession,
  findRunningSession,
  moveSession,
  type RunningSession,
  type SavedRecording,
} from './sessionRows';

const TRACK_SEARCH_WAIT_MS = 30_000;

/** One running recording. All of it can be rebuilt from its driver's database. */
export class LiveSession {
  readonly reception: Reception;
  private readonly clockWatch: ClockWatch;
  private readonly timer = new LapTimer();
  private nextTrackSearchMs = 0;

  /** Null when that driver isn't recording. */
  static async open(database: Database, clock: Clock): Promise<LiveSession | null> {
    const session = await findRunningSession(database);
    if (!session) return null;
    const journal = new JournalWriter(database, session.id, await readMemo(database));
    const live = new LiveSession(database, clock, session, journal);
    live.timeOnLayout();
    live.timer.add(await readFixes(database, session.id));
    await live.rememberFoundLine();
    return live;
  }

  private constructor(
    readonly database: Database,
    private readonly clock: Clock,
    private session: RunningSession,
    private readonly journal: JournalWriter,
  ) {
    this.reception = new Reception(clock);
    this.clockWatch = new ClockWatch(clock);
  }

  async add(delivered: readonly GpsFix[]): Promise<void> {
    const { timer, reception } = this;
    const fixes = await this.onOneClock(delivered);
    await this.journal.append(fixes);
    const before = timer.latest;
    timer.add(fixes);
    fixes.forEach((fix) => reception.hear(fix));
    if (timer.latest && timer.latest !== before) reception.alignClocks(timer.latest.timeMs);
    await this.rememberFoundLine();
    await this.searchForKnownTrack();
  }

  /** Takes in edits made meanwhile, such as a moved line. False if the session was deleted. */
  async refresh(): Promise<boolean> {
    const session = await findRunningSession(this.database);
    if (session?.id !== this.session.id) return false;
    if (JSON.stringify(session) === JSON.stringify(this.session)) return true;
    this.session = session;
    this.timeOnLayout();
    return true;
  }

  /** Null when there was no position to save. */
  async finish(): Promise<SavedRecording | null> {
    const { database, session, journal } = this;
    const trace = this.timer.log.buildTrace()?.trace;
    if (trace) return database.write((tx) => finaliseSession(tx, session.id, trace, journal.memo));
    await database.write((tx) => discardSession(tx, session.id, journal.memo));
    return null;
  }

  isForgotten(): boolean {
    return this.ageMs() >= FORGOTTEN_MS;
  }

  /** A prompt that the driver hasn't been notified of. Each is given once. */
  async takeNewPrompt(): Promise<PromptKind | null> {
    const { notifiedPromptIds } = this.journal.memo;
    const prompt = this.openPrompts().find(({ id }) => !notifiedPromptIds.includes(id));
    if (!prompt) return null;
    await this.journal.remember({ notifiedPromptIds: [...notifiedPromptIds, prompt.id] });
    return prompt.kind;
  }

  answerPrompts(): Promise<void> {
    const ids = this.openPrompts().map((prompt) => prompt.id);
    return this.journal.remember({
      answeredPromptIds: [...this.journal.memo.answeredPromptIds, ...ids],
    });
  }

  view(): LiveRecording {
    const { session, timer, reception } = this;
    const lastLap = timer.laps.at(-1);
    const unknownLineStatus = timer.line ? 'provisional' : 'searching';
    return {
      sessionId: session.id,
      placeName: session.placeName,
      lineStatus: session.line ? 'known' : unknownLineStatus,
      lapNumber: lastLap ? lastLap.number + 1 : 0,
      lapStartSteadyMs: reception.toSteadyMs(timer.lapStartMs),
      lastLap: lastLap && isTimed(lastLap) ? lastLap : null,
      bestLap: timer.bestLap,
      deltaMs: timer.deltaMs,
      gps: reception.reading,
      prompt: this.openPrompts()[0]?.kind ?? null,
      saveProblem: this.journal.problem,
    };
  }

  private async onOneClock(fixes: readonly GpsFix[]): Promise<GpsFix[]> {
    const extraMs = this.clockWatch.extraShiftMs(fixes);
    const clockShiftMs = this.journal.memo.clockShiftMs + extraMs;
    if (extraMs > 0) await this.journal.remember({ clockShiftMs });
    return fixes.map((fix) => ({ ...fix, timestampMs: fix.timestampMs + clockShiftMs }));
  }

  /** Either clock can jump, so while fixes come, both must agree that the time has passed. */
  private ageMs(): number {
    const byPhoneMs = this.clock.now() - Date.parse(this.session.startedAt);
    return this.reception.isSilent() ? byPhoneMs : Math.min(byPhoneMs, this.timer.log.spanMs());
  }

  private openPrompts(): Prompt[] {
    const { stillSinceMs } = this.timer;
    const { gpsNowMs } = this.reception;
    const due = duePrompts({ ageMs: this.ageMs(), stillSinceMs, gpsNowMs });
    return due.filter(({ id }) => !this.journal.memo.answeredPromptIds.includes(id));
  }

  private timeOnLayout(): void {
    const { line, lengthM } = this.session;
    this.timer.timeOn(line ?? this.journal.memo.provisionalLine, lengthM);
  }

  private async rememberFoundLine(): Promise<void> {
    if (this.session.line || this.timer.line === this.journal.memo.provisionalLine) return;
    await this.journal.remember({ provisionalLine: this.timer.line });
  }

  /** Start doesn't wait for a position, so what it took for a new track may be a known one. */
  private async searchForKnownTrack(): Promise<void> {
    const { latest, line } = this.timer;
    const { memo } = this.journal;
    if (!memo.isTrackGuessed || line || !latest || latest.timeMs < this.nextTrackSearchMs) return;
    this.nextTrackSearchMs = latest.timeMs + TRACK_SEARCH_WAIT_MS;
    const layoutId = nearestLayoutId(await listVisitedPlaces(this.database), latest);
    if (!layoutId) return;
    await this.database.write((tx) => moveSession(tx, this.session.id, layoutId, memo));
    await this.refresh();
  }
}
