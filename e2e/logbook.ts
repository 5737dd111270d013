import type { Page } from '@playwright/test';
import { shown, tap } from './preview';

/** From Home, adds today's event at a new track, and ends on the event. */
export async function addEvent(page: Page, trackName: string, notes = '') {
  await tap(page, 'New event');
  await tap(page, 'Add track');
  await page.getByLabel('Track name').fill(trackName);
  await tap(page, 'Add');
  await page.getByLabel(`Track and layout: ${trackName}`).waitFor();
  await page.getByLabel('Notes').fill(notes);
  await tap(page, 'Save');
  await shown(page, 'No sessions yet').waitFor();
}

/** From an event, adds a session of typed times, and ends on the event. */
export async function addTypedSession(page: Page, lapTimes: string) {
  await tap(page, 'Add session');
  await page.getByLabel('Lap times').fill(lapTimes);
  await tap(page, 'Save');
  await shown(page, 'Typed times').waitFor();
}
