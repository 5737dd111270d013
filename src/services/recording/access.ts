import type { Device, Foreground, Question } from '../../device/Device';
import type { Gps, LocationAccess } from '../../device/recording';
import type { Strings } from '../../i18n';

const ASKED_ALWAYS_KEY = 'askedForAlways';
const TOLD_FORCE_QUIT_KEY = 'toldOfForceQuit';

type Blocker = 'servicesOff' | 'denied' | 'approximate';

type AccessDevice = Pick<
  Device,
  'gps' | 'notifications' | 'dialogs' | 'storage' | 'system' | 'foreground'
>;

/** What keeps the phone from recording, if anything does. */
export function blockerOf(access: LocationAccess): Blocker | null {
  // First, since an iPhone with location services off also reports every app as denied.
  if (!access.areServicesOn) return 'servicesOff';
  if (access.permission === 'denied' || access.permission === 'notAsked') return 'denied';
  return access.isPrecise ? null : 'approximate';
}

/** Asks after a refusal too, since that is how Android reports an expired "Only this time". */
export async function askForLocation(gps: Gps): Promise<void> {
  const { permission } = await gps.access();
  if (permission !== 'whileInUse' && permission !== 'always') await gps.askWhileInUse();
}

function untilInFront(foreground: Foreground): Promise<void> {
  return new Promise((resolve) => {
    if (foreground.isActive()) return resolve();
    const unsubscribe = foreground.onChange((isActive) => {
      if (!isActive) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Asks what is asked only before a phone's first recording. False if the driver backs out. */
export async function prepareToRecord(device: AccessDevice, strings: Strings): Promise<boolean> {
  const { gps, notifications, dialogs, storage, system, foreground } = device;
  const { alwaysQuestion, forceQuitQuestion } = strings.recording;
  const confirm = (question: Omit<Question, 'isDestructive'>): Promise<boolean> =>
    dialogs.confirm({ ...question, isDestructive: false });

  const { permission } = await gps.access();
  if (permission === 'whileInUse' && !(await storage.get(ASKED_ALWAYS_KEY))) {
    if (await confirm(alwaysQuestion)) await gps.askAlways();
    await storage.set(ASKED_ALWAYS_KEY, 'yes');
  }
  await notifications.ask().catch(() => false);
  if (system.forceQuitStopsGps && !(await storage.get(TOLD_FORCE_QUIT_KEY))) {
    if (!(await confirm(forceQuitQuestion))) return false;
    await storage.set(TOLD_FORCE_QUIT_KEY, 'yes');
  }
  // Android asks for "always" in its Settings, and starts GPS only for an app that is in front.
  await untilInFront(foreground);
  return true;
}
