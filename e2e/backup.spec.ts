import { expect, test, type FileChooser, type Page } from '@playwright/test';
import { shown, signIn, tap } from './preview';

const SHEET = 'Datum;Strecke;Rundenzeit\r\n03.05.2024;Zolder;1:58,432\r\n';

async function pick(page: Page, button: string, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(file);
}

function open(page: Page, path: string) {
  return page.goto(new URL(path, page.url()).href);
}

test('imported history moves to another account in an archive', async ({ page, browser }) => {
  await signIn(page);
  await open(page, '/import-history');
  const sheet = { name: 'laps.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) };
  await pick(page, 'Choose a CSV file', sheet);
  await tap(page, 'Import 1 lap');
  await shown(page, '1 lap imported').waitFor();
  await open(page, '/backup');
  const [archive] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Export all data'),
  ]);

  const newPhone = await browser.newPage();
  await signIn(newPhone);
  await open(newPhone, '/backup');
  await pick(newPhone, 'Choose an archive', await archive.path());
  await tap(newPhone, 'Restore');
  await shown(newPhone, 'Archive restored').waitFor();
  await open(newPhone, '/');

  await expect(shown(newPhone, '1:58.432')).toBeVisible();
  await newPhone.close();
});
