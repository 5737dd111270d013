import { expect, test } from '@playwright/test';
import { shown, signIn, tap } from './preview';

test('an imported recording still has its laps, line and graph after a reload', async ({
  page,
}) => {
  await signIn(page);
  await tap(page, 'Import');
  await tap(page, 'Choose files');
  await tap(page, 'Sample recording');
  await page.getByLabel('Track name').fill('Heron Vale');
  await tap(page, 'Confirm');
  await shown(page, '5 laps').waitFor();

  await page.reload();

  await expect(shown(page, '5 laps')).toBeVisible();
  await expect(page.getByLabel('Map of the racing line')).toBeVisible();
  await expect(page.getByLabel('Speed graph')).toBeVisible();
});
