import { expect, test, type Page } from '@playwright/test';
import { addEvent, addTypedSession } from './logbook';
import { shown, signIn, tap } from './preview';

async function saveSlug(page: Page, slug: string) {
  await shown(page, 'Settings').click();
  await tap(page, /Public page/);
  await page.getByLabel('Slug').fill(slug);
  await tap(page, 'Save');
}

/** Gives the link that the app shows. */
async function publish(page: Page, slug: string) {
  await saveSlug(page, slug);
  await page.getByRole('button', { name: 'Save' }).waitFor({ state: 'hidden' });
  await page.getByRole('switch', { name: 'Public page' }).click();
  return shown(page, `/public/${slug}`).innerText();
}

async function addDefaultCar(page: Page, make: string, model: string) {
  await shown(page, 'Garage').click();
  await tap(page, 'Add car');
  await page.getByLabel('Make').fill(make);
  await page.getByLabel('Model').fill(model);
  await tap(page, 'Save');
  await shown(page, `${make} ${model}`).waitFor();
  await page.goto(process.env.PREVIEW_URL);
}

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
  await addDefaultCar(page, 'Mazda', 'Roadster');
  await addEvent(page, 'Heron Park', 'Brake later at the hairpin');
  await shown(page, 'Mazda Roadster').waitFor();
  await addTypedSession(page, '1:41.5\n1:40.25');
  await page.goBack();

  const publicPage = await (await request.get(await publish(page, login))).text();

  expect(publicPage).toContain('1:41.500');
  expect(publicPage).toContain('1:40.250');
  expect(publicPage).not.toMatch(/hairpin|@example\.com|Mazda|Roadster/);
});
