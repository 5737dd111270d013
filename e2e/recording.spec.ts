import { expect, test } from '@playwright/test';
import { shown, signIn, tap } from './preview';

test('a recording at a new track survives a reload and becomes a session', async ({ page }) => {
  await signIn(page);
  await tap(page, 'Dev panel');
  await page.getByRole('radio', { name: '60×' }).click();
  await tap(page, 'Dev panel');

  await tap(page, 'Record');
  await tap(page, 'Start');
  await tap(page, 'Continue');
  await shown(page, 'Provisional line').waitFor();
  await page.goto(process.env.PREVIEW_URL);
  await shown(page, /^([3-9]|\d\d) timed/).waitFor();
  await page.getByRole('button', { name: 'Stop recording' }).hover();
  await page.mouse.down();
  await page.waitForURL(/edit\/line/);
  await page.mouse.up();
  await tap(page, 'Close');

  await expect(page.getByRole('button', { name: /^Lap 2, 1:1\d\.\d{3}/ })).toBeVisible();
  await expect(shown(page, 'GPS gap')).toBeHidden();
});
