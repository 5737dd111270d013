import { calendarDateOf } from '../../src/domain/calendar';
import type { Services } from '../../src/services/createServices';
import { TEST_LOGINS } from '../testLogin';
import { fillLogbook } from './fillLogbook';

/**
 * Fills the demo driver's logbook at each sign-in and launch. A login such as `demo-driver-2`
 * gets a copy of its own, which suits a browser test.
 */
export function watchForDemoDriver({ account, sync, device }: Services): void {
  account.store.subscribe(({ driver, isSignedIn }, before) => {
    if (!isSignedIn || driver === before.driver) return;
    if (!driver?.user.email.startsWith(TEST_LOGINS['Demo Driver'])) return;
    sync
      .syncNow()
      .then(() => fillLogbook(driver.database, calendarDateOf(device.clock.now())))
      .catch((error: unknown) => console.warn('The demo logbook is incomplete.', error));
  });
}
