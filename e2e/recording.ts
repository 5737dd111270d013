import type { Page } from '@playwright/test';
import { setInDevPanel, shown, tap } from './preview';

/** From Home or an event, starts the driver's first recording, with the car sped up. */
export async function startRecording(page: Page) {
  await setInDevPanel(page, 'Speed-up', '60×');
  await tap(page, 'Record');
  await tap(page, 'Start');
  await tap(page, 'Continue');
}

/** For a track that has no line yet. Ends on the line editor. */
export async function stopAfterThreeLaps(page: Page) {
  await shown(page, /^([3-9]|\d\d) timed/).waitFor();
  await page.getByRole('button', { name: 'Stop recording' }).hover();
  await page.mouse.down();
  await page.waitForURL(/edit\/line/);
  await page.mouse.up();
}
