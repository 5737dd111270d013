import type { Page } from '@playwright/test';
import { shown, tap } from './preview';

/** From Home, imports the preview's five-lap recording and ends on its session. */
export async function importSample(page: Page) {
  await tap(page, 'Import');
  await tap(page, 'Choose files');
  await tap(page, 'Sample recording');
  await page.getByLabel('Track name').fill('Heron Vale');
  await tap(page, 'Confirm');
  await shown(page, 'Compare laps').waitFor();
}
