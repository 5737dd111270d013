import { expect, test } from '@playwright/test';
import { shown, signIn, tap } from './preview';
import { startRecording, stopAfterThreeLaps } from './recording';

test('a recording at a new track survives a reload and becomes a session', async ({ page }) => {
  await signIn(page);
  await startRecording(page);
  await shown(page, 'Provisional line').waitFor();

  await page.goto(process.env.PREVIEW_URL);
  await stopAfterThreeLaps(page);
  await tap(page, 'Close');

  await expect(page.getByRole('button', { name: /^Lap 2, 1:1\d\.\d{3}/ })).toBeVisible();
  await expect(shown(page, 'GPS gap')).toBeHidden();
});
