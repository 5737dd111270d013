import type { Page } from '@playwright/test';
import { fillIn, openTab, shown, tap } from './preview';

export async function saveSlug(page: Page, slug: string) {
  await openTab(page, 'Settings');
  await tap(page, /Public page/);
  await fillIn(page, 'Slug', slug);
  await tap(page, 'Save');
}

/** Gives the link that the app shows. */
export async function publish(page: Page, slug: string) {
  await saveSlug(page, slug);
  await page.getByRole('button', { name: 'Save' }).waitFor({ state: 'hidden' });
  await page.getByRole('switch', { name: 'Public page' }).click();
  return shown(page, `/public/${slug}`).innerText();
}
