import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../Device';

const TAG = 'stintbook';

let lastStep: Promise<void> = Promise.resolve();

/** Android refuses both steps while the app has no window, and then there is no screen to hold. */
function enqueue(step: (tag: string) => Promise<void>): void {
  lastStep = lastStep.then(() => step(TAG)).catch(() => undefined);
}

export const keepAwake: KeepAwake = {
  hold() {
    // After a swipe-away Android still counts the tag as held, and wouldn't hold the new window.
    enqueue(deactivateKeepAwake);
    enqueue(activateKeepAwakeAsync);
    return () => enqueue(deactivateKeepAwake);
  },
};
