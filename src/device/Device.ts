import type { Files, Videos } from './files';
import type { Gps, Notifications } from './recording';
import type { SqliteFiles } from './sqlite';

export type Unsubscribe = () => void;

export interface GoogleSignIn {
  /** Null when the driver cancels. */
  getIdToken(): Promise<string | null>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Foreground {
  isActive(): boolean;
  onChange(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Epoch time. It can be wrong, and it can jump. */
  now(): number;
  /** Time from an arbitrary start. It never jumps. */
  steadyMs(): number;
  /** Calls back once after the delay, unless cancelled with the function returned. */
  after(delayMs: number, callback: () => void): Unsubscribe;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
  alert(title: string, message: string): void;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface Speech {
  say(text: string, languageCode: string): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the function returned is called. */
  hold(): Unsubscribe;
}

export interface Appearance {
  /** Makes native dialogs, pickers and the keyboard follow the app's theme. */
  follow(theme: 'system' | 'dark' | 'light'): void;
}

export interface System {
  appVersion: string;
  /** True on iPhone, where swiping the app away stops GPS. */
  forceQuitStopsGps: boolean;
  /** The phone's languages, most wanted first: `['ja', 'en']`. */
  languageCodes(): string[];
  newId(): string;
  openSettings(): Promise<void>;
  /** A short buzz that confirms an action without a look at the screen. */
  buzz(): void;
}

/** Everything that comes from the phone. An entry point builds one and hands it in. */
export interface Device {
  googleSignIn: GoogleSignIn;
  gps: Gps;
  notifications: Notifications;
  files: Files;
  videos: Videos;
  sqlite: SqliteFiles;
  /** The keychain. A read can throw while the phone is locked. */
  secrets: KeyValueStore;
  storage: KeyValueStore;
  connectivity: Connectivity;
  foreground: Foreground;
  clock: Clock;
  dialogs: Dialogs;
  sharing: Sharing;
  speech: Speech;
  keepAwake: KeepAwake;
  appearance: Appearance;
  system: System;
}
