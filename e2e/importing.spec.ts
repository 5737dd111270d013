import { expect, test } from '@playwright/test';
import { importSample } from './importing';
import { shown, signIn } from './preview';

test('an imported recording still has its laps, line and graph after a reload', async ({
  page,
}) => {
  await signIn(page);
  await importSample(page);

  await page.reload();

  await expect(shown(page, '5 laps')).toBeVisible();
  await expect(page.getByLabel('Map of the racing line')).toBeVisible();
  await expect(page.getByLabel('Speed graph')).toBeVisible();
});
