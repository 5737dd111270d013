import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createStandInConnectivity } from '../../dev/standIns/connectivity';
import { createStandInGps } from '../../dev/standIns/gps';
import { createStandInNotifications } from '../../dev/standIns/notifications';
import type { Device, KeyValueStore, Question } from '../../src/device/Device';
import { memorySqliteFiles } from './sqliteFiles';
import { createTestClock } from './testClock';
import { createTestFiles } from './testFiles';

function memoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

function testDialogs() {
  const dialogs = {
    /** What the driver answers to every question. */
    answer: true,
    questions: [] as Question[],
    alerts: [] as { title: string; message: string }[],
    async confirm(question: Question) {
      dialogs.questions.push(question);
      return dialogs.answer;
    },
    alert: (title: string, message: string): void => void dialogs.alerts.push({ title, message }),
  };
  return dialogs;
}

function testForeground() {
  const isInFront = createStore(() => true);
  return {
    isInFront,
    isActive: isInFront.getState,
    onChange: (listener: (isActive: boolean) => void) =>
      isInFront.subscribe((isActive) => listener(isActive)),
  };
}

/** A phone in memory. Each part keeps what the app did to it, for a test to look at. */
export function createTestDevice() {
  const [said, shared, copied]: [string[], string[], string[]] = [[], [], []];
  const holds = new Set<symbol>();
  const settings = { timesOpened: 0 };

  const device = {
    googleSignIn: { getIdToken: async (): Promise<string | null> => 'test:driver' },
    gps: createStandInGps(),
    notifications: createStandInNotifications(),
    ...createTestFiles(),
    sqlite: memorySqliteFiles(),
    secrets: memoryKeyValueStore(),
    storage: memoryKeyValueStore(),
    connectivity: createStandInConnectivity(true),
    foreground: testForeground(),
    clock: createTestClock(),
    dialogs: testDialogs(),
    sharing: {
      shared,
      copied,
      shareText: async (text: string) => void shared.push(text),
      copyText: async (text: string) => void copied.push(text),
    },
    speech: { said, say: (text: string) => void said.push(text) },
    keepAwake: {
      holds,
      hold() {
        const hold = Symbol();
        holds.add(hold);
        return () => void holds.delete(hold);
      },
    },
    appearance: { follow: () => undefined },
    system: {
      settings,
      appVersion: '1.0.0',
      forceQuitStopsGps: false,
      languageCodes: () => ['en'],
      newId: (): string => randomUUID(),
      openSettings: async () => void (settings.timesOpened += 1),
      buzz: () => undefined,
    },
  };
  return device satisfies Device;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A device whose every SQL statement first waits for `before`, which may throw or never end. */
export function deviceWithSqlGate(before: (sql: string) => unknown) {
  const device = createTestDevice();
  const { open } = device.sqlite;
  const pass = async (sql: string) => before(sql);
  device.sqlite.open = async (fileName) => {
    const { run, runScript, close } = await open(fileName);
    return {
      run: (sql, values) => pass(sql).then(() => run(sql, values)),
      runScript: (sql) => pass(sql).then(() => runScript(sql)),
      close,
    };
  };
  return device;
}

export function deviceWithSmallDisk() {
  const disk = { isFull: false };
  const device = deviceWithSqlGate((sql) => {
    if (disk.isFull && /^(insert|replace)/.test(sql)) throw new Error('database or disk is full');
  });
  return { device, disk };
}
