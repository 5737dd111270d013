import { expect, test } from '@playwright/test';
import { addEvent, addTypedSession } from './logbook';
import { shown, signIn } from './preview';

test('a typed track day is still there after a reload', async ({ page }) => {
  await signIn(page);
  await addEvent(page, 'Hill Park');
  await addTypedSession(page, '1:59.100\n1:58.432');

  await page.reload();

  await expect(shown(page, '1:58.432')).toBeVisible();
});
