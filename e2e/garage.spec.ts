import { expect, test } from '@playwright/test';
import { addEvent, addTypedSession } from './logbook';
import { shown, signIn, tap } from './preview';

const HALF_AN_HOUR_OF_LAPS = '2:00.000\n'.repeat(15);

test('a day’s laps wear the default car’s pads until Home warns', async ({ page }) => {
  const fillIn = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  await signIn(page);
  await shown(page, 'Garage').click();
  await tap(page, 'Add car');
  await fillIn('Make', 'Mazda');
  await fillIn('Model', 'MX-5');
  await tap(page, 'Save');
  await tap(page, 'Add consumable');
  await fillIn('Start', '6');
  await fillIn('Current', '4,5');
  await fillIn('Minimum', '3');
  await tap(page, 'Save');
  await shown(page, 'Not enough data').waitFor();

  await page.goto(process.env.PREVIEW_URL);
  await addEvent(page, 'Heron Vale');
  await addTypedSession(page, HALF_AN_HOUR_OF_LAPS);
  await page.goto(process.env.PREVIEW_URL);
  await tap(page, /Pads: 0.5 h left/);

  await expect(shown(page, '3 mm/h')).toBeVisible();
});
