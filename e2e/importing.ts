import type { Page } from '@playwright/test';
import { shown, tap } from './preview';

/** From Home, opens the preview's five-lap recording, which is dated yesterday. */
export async function pickSample(page: Page) {
  await tap(page, 'Import');
  await tap(page, 'Choose files');
  await tap(page, 'Sample recording');
}

/** From Home, imports that recording at a new track, and ends on its session. */
export async function importSample(page: Page) {
  await pickSample(page);
  await page.getByLabel('Track name').fill('Heron Vale');
  await tap(page, 'Confirm');
  await shown(page, 'Compare laps').waitFor();
}
