import type { Unsubscribe } from './Device';

/** A position as the phone reports it, unchecked: it can be late, repeated or stale. */
export interface GpsFix {
  /** The fix's own epoch time, which can disagree with the phone's clock. */
  timestampMs: number;
  lat: number;
  lon: number;
  /** When unknown: null, 0 on Android, or −1 on iOS. */
  speedMps: number | null;
  /** When unknown: null, 0 on Android, or negative on iOS. */
  accuracyM: number | null;
}

export interface LocationAccess {
  permission: 'notAsked' | 'denied' | 'whileInUse' | 'always';
  isPrecise: boolean;
  areServicesOn: boolean;
}

export interface NoticeText {
  title: string;
  body: string;
}

export interface Gps {
  access(): Promise<LocationAccess>;
  askWhileInUse(): Promise<void>;
  /** On Android this leaves the app for Settings. */
  askAlways(): Promise<void>;
  /** Leads as near to the phone's own location switch as an app can. */
  openServicesSettings(): Promise<void>;
  /** Fixes for as long as the app is in front. Not for recording. */
  watch(listener: (fix: GpsFix) => void): Promise<Unsubscribe>;
  /**
   * Starts the background task, whose fixes the entry point hands to the recorder. The app must
   * be in front. Starting again is safe. Android shows the text while the task runs.
   */
  startTask(serviceNotice: NoticeText): Promise<void>;
  /** Safe when the task isn't running. Fixes still on their way are dropped. */
  stopTask(): Promise<void>;
}

export interface Notice extends NoticeText {
  /** A notice replaces the last one with its id. */
  id: string;
  /** An ongoing notice is silent and stays; a prompt asks for attention. */
  kind: 'ongoing' | 'prompt';
  /** What Android's settings call this kind of notice. */
  channelName: string;
}

export interface Notifications {
  /** Asks if it hasn't yet, and says whether notices are allowed. */
  ask(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  dismiss(id: string): Promise<void>;
}
