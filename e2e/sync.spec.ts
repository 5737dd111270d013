import { expect, test } from '@playwright/test';
import { addEvent, addTypedSession } from './logbook';
import { openTab, shown, signIn, tap } from './preview';

const WITHIN_30_S = { timeout: 30_000 };

test('check 8: a day logged offline syncs to a second phone', async ({ page, browser }) => {
  const secondPhone = await browser.newPage();
  await signIn(secondPhone, await signIn(page));
  await page.context().setOffline(true);
  await addEvent(page, 'Heron Park');
  await addTypedSession(page, '1:41.5\n1:40.25');
  await page.goBack();
  await expect(shown(page, 'Pending 6')).toBeVisible();

  await page.context().setOffline(false);

  await Promise.all([
    expect(shown(page, 'Synced')).toBeVisible(WITHIN_30_S),
    expect(shown(secondPhone, '1:40.250')).toBeVisible(WITHIN_30_S),
  ]);
  await tap(secondPhone, /Heron Park/);
  await expect(shown(secondPhone, 'Typed times')).toBeVisible();
  await secondPhone.close();
});

test('deleting the account leaves nothing to sign in to', async ({ page }) => {
  await signIn(page);
  await addEvent(page, 'Heron Park');
  await page.goBack();
  await shown(page, 'Synced').waitFor();

  await openTab(page, 'Settings');
  await tap(page, 'Delete account and data');
  await tap(page, 'Delete everything');
  await tap(page, 'Sign in with Google');

  await expect(shown(page, 'Log your first track day')).toBeVisible();
});
