import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, Unsubscribe } from '../../device/Device';
import type { GpsFix } from '../../device/recording';
import type { LiveRecording } from '../../domain/liveRecording';
import type { Account } from '../account/account';
import type { Database } from '../database/database';
import type { Preferences } from '../preferences';
import { createAnnouncer } from './announcer';
import type { Destination } from './destination';
import { LiveSession } from './LiveSession';
import { beginSession, type SavedRecording } from './sessionRows';

export interface RecorderState {
  recording: LiveRecording | null;
}

/** Needs no screen, token or network, so it also runs when the phone starts only the GPS task. */
export interface Recorder {
  store: StoreApi<RecorderState>;
  /** Picks up the recording that was running when the app last ended, or clears up after it. */
  resume(): Promise<void>;
  /** The app must be in front. If it fails, nothing has changed. */
  start(destination: Destination): Promise<void>;
  /** The GPS task. It settles once the fixes are written, or kept for another try. */
  receive(fixes: readonly GpsFix[]): Promise<void>;
  /** Answers the prompts that ask whether to stop. */
  keepRecording(): Promise<void>;
  /** Null when there was nothing to save. If it fails, the recording goes on. */
  stop(): Promise<SavedRecording | null>;
}

interface RecorderParts {
  device: Pick<Device, 'gps' | 'clock' | 'foreground' | 'notifications' | 'speech'>;
  account: Pick<Account, 'store' | 'load'>;
  preferences: Preferences;
  /** Settles once the account and the preferences are loaded. */
  loaded: Promise<unknown>;
}

export function createRecorder({ device, account, preferences, loaded }: RecorderParts): Recorder {
  const { gps, clock, foreground } = device;
  const store = createStore<RecorderState>(() => ({ recording: null }));
  const announcer = createAnnouncer(device, preferences);
  const driversDatabase = (): Database | undefined => account.store.getState().driver?.database;
  const startGps = (): Promise<void> => gps.startTask(preferences.strings().recording.gpsNotice);

  let live: LiveSession | null = null;
  let stopWatchingEdits: Unsubscribe | undefined;
  /** Fixes wait here until the database has opened. */
  let inbox: GpsFix[] = [];
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Deliveries can overlap each other, Start and Stop, so everything waits its turn. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** For work that no driver waits on. The next delivery makes up for a failure. */
  function unattended(work: () => Promise<unknown>): Promise<void> {
    return inTurn(work).then(() => undefined, console.warn);
  }

  async function openSession(): Promise<LiveSession | null> {
    if (live) return live;
    await loaded.catch(account.load);
    const database = driversDatabase();
    live = database ? await LiveSession.open(database, clock) : null;
    stopWatchingEdits = live?.database.onWrite(() => void unattended(takeInEdits));
    await publish();
    return live;
  }

  async function publish(): Promise<void> {
    if (!live) return;
    const before = store.getState().recording;
    const recording = live.view();
    store.setState({ recording });
    await announcer.announceChange(before, recording);
  }

  async function goIdle(): Promise<void> {
    stopWatchingEdits?.();
    live = null;
    inbox = [];
    // A task that outlives this finds no session at its next delivery, and is stopped then.
    await gps.stopTask().catch(console.warn);
    await announcer.clear();
    store.setState({ recording: null });
  }

  async function finish(): Promise<SavedRecording | null> {
    const saved = await live?.finish();
    await goIdle();
    return saved ?? null;
  }

  async function takeInEdits(): Promise<void> {
    if (live && !(await live.refresh())) await goIdle();
    await publish();
  }

  async function takeInFixes(): Promise<void> {
    const session = await openSession();
    if (!session) return goIdle();
    await session.add(inbox.splice(0));
    await publish();
    const prompt = await session.takeNewPrompt();
    if (session.isForgotten()) await finish();
    else if (prompt) await announcer.prompt(prompt);
  }

  async function resume(): Promise<void> {
    // Another driver has signed in. If saving fails, the journal waits for its own driver's return.
    if (live && live.database !== driversDatabase()) await finish().catch(goIdle);
    const session = await openSession();
    if (!session) return goIdle();
    if (!foreground.isActive() || !session.reception.isSilent()) return;
    await (session.isForgotten() ? finish() : startGps());
  }

  async function start(destination: Destination): Promise<void> {
    const isRunning = (await openSession()) !== null;
    // GPS goes first: a task left without a session stops itself, and leaves nothing behind.
    await startGps();
    if (isRunning) return;
    try {
      await driversDatabase()?.write((tx) => beginSession(tx, destination));
    } catch (error) {
      await goIdle();
      throw error;
    }
    await openSession();
  }

  foreground.onChange((isActive) => {
    if (isActive && live) void unattended(resume);
  });
  account.store.subscribe((now, before) => {
    if (now.driver?.database !== before.driver?.database) void unattended(resume);
  });

  return {
    store,
    resume: () => unattended(resume),
    start: (destination) => inTurn(() => start(destination)),
    receive: (fixes) =>
      unattended(() => {
        inbox = inbox.concat(fixes);
        return takeInFixes();
      }),
    keepRecording: () => unattended(async () => live?.answerPrompts().then(publish)),
    stop: () => inTurn(() => openSession().then(finish)),
  };
}
