import { expect, test } from '@playwright/test';
import { shown, signIn } from './preview';

test('a driver is still signed in after a reload', async ({ page }) => {
  await signIn(page);

  await page.reload();

  await expect(shown(page, 'Garage')).toBeVisible();
});
