import { expect, test } from '@playwright/test';
import { addCar } from './garage';
import { addEvent, addTypedSession } from './logbook';
import { openTab, shown, signIn } from './preview';
import { publish, saveSlug } from './share';

test('check 9: a slug that another driver owns is in use', async ({ page, browser }) => {
  const ownersPhone = await browser.newPage();
  await signIn(ownersPhone, 'slug-owner');
  await saveSlug(ownersPhone, 'Fast Lane');
  await expect(ownersPhone.getByLabel('Slug')).toHaveValue('fast-lane');
  await ownersPhone.close();
  await signIn(page);

  await saveSlug(page, 'fast-lane');

  await expect(shown(page, 'Slug in use')).toBeVisible();
});

test('check 10: the public page has lap times, but no notes, e-mail or car', async ({
  page,
  request,
}) => {
  const login = await signIn(page);
  await addCar(page, 'Mazda', 'Roadster');
  await page.goBack();
  await openTab(page, 'Home');
  await addEvent(page, 'Heron Park', 'Brake later at the hairpin');
  await shown(page, 'Mazda Roadster').waitFor();
  await addTypedSession(page, '1:41.5\n1:40.25');
  await page.goBack();

  const publicPage = await (await request.get(await publish(page, login))).text();

  expect(publicPage).toContain('1:41.500');
  expect(publicPage).toContain('1:40.250');
  expect(publicPage).not.toMatch(/hairpin|@example\.com|Mazda|Roadster/);
});
