import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** Opens the preview and signs in, as a new driver unless a login is given. Gives the login. */
export async function signIn(page: Page, login = `driver-${randomUUID().slice(0, 8)}`) {
  await page.addInitScript((settings) => Object.assign(localStorage, settings), {
    'dev.serverUrl': process.env.SERVER_URL,
    'dev.login': login,
  });
  await page.goto(process.env.PREVIEW_URL);
  await tap(page, 'Sign in with Google');
  await shown(page, 'Garage').waitFor();
  return login;
}

/** Taps the topmost button of that name. */
export function tap(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** That text, on the screen in front. Screens further back stay in the page. */
export function shown(page: Page, text: string | RegExp) {
  const inFront = page.locator(':not([inert] *)');
  return page.getByText(text).and(inFront).filter({ visible: true }).first();
}

export function fillIn(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function setInDevPanel(page: Page, setting: string, value: string) {
  await tap(page, 'Dev panel');
  await page.getByRole('radiogroup', { name: setting }).getByRole('radio', { name: value }).click();
  await tap(page, 'Dev panel');
}
