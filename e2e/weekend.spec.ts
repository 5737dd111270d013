import { expect, test, type Page } from '@playwright/test';
import { addCar } from './garage';
import { pickSample } from './importing';
import { addEvent, addTypedSession } from './logbook';
import { fillIn, openTab, setInDevPanel, shown, signIn, tap } from './preview';
import { startRecording, stopAfterThreeLaps } from './recording';
import { publish } from './share';

const SATURDAY = '2026-06-06T09:00Z';
const SUNDAY = '2026-06-07T09:00Z';
const HALF_AN_HOUR_OF_LAPS = '1:15.000\n'.repeat(24);

test.use({ timezoneId: 'UTC' });

async function addCarWithPads(page: Page) {
  await addCar(page, 'Mazda', 'MX-5');
  await tap(page, 'Add consumable');
  await fillIn(page, 'Start', '12');
  await fillIn(page, 'Minimum', '3');
  await tap(page, 'Save');
  await expect(shown(page, 'Not enough data')).toBeVisible();
  await page.goBack();
  await openTab(page, 'Home');
}

async function recordSession(page: Page) {
  await startRecording(page);
  await stopAfterThreeLaps(page);
  await tap(page, 'Confirm line');
  await expect(shown(page, 'Move start/finish line')).toBeVisible();
  await page.goBack();
}

async function saveSetup(page: Page, wing: string) {
  await tap(page, /^(Add|Edit) setup/);
  await fillIn(page, 'Wing', wing);
  await tap(page, 'Save');
  await expect(shown(page, wing)).toBeVisible();
}

async function importAndCompare(page: Page) {
  await pickSample(page);
  await expect(shown(page, 'Saves to Heron Vale, 6 Jun 2026')).toBeVisible();
  await tap(page, 'Confirm');
  await tap(page, 'Compare laps');
  await expect(shown(page, 'Where the time went')).toBeVisible();
}

async function logNextDay(page: Page) {
  await tap(page, /^Heron Vale/);
  await tap(page, /^Add next day/);
  await shown(page, '7 Jun 2026').waitFor();
  await saveSetup(page, 'Hole 4');
  await addTypedSession(page, HALF_AN_HOUR_OF_LAPS);
  await tap(page, 'Compare');
  await expect(page.getByLabel('Wing changed from Hole 3 to Hole 4')).toBeVisible();
}

async function measurePads(page: Page) {
  await openTab(page, 'Garage');
  await shown(page, 'Mazda MX-5').click();
  await tap(page, /^Pads/);
  await tap(page, 'Measure');
  await fillIn(page, 'Measurement (mm)', '7,5');
  await tap(page, 'Save');
  await expect(shown(page, 'Under 1 h left')).toBeVisible();
}

function reopenApp(page: Page) {
  return page.goto(process.env.PREVIEW_URL);
}

test('a weekend logged without signal reaches the public page', async ({ page }) => {
  test.slow();
  await page.clock.setSystemTime(SATURDAY);
  const login = await signIn(page);
  await setInDevPanel(page, 'Mobile signal', 'Off');
  await addCarWithPads(page);
  await addEvent(page, 'Heron Vale');
  await recordSession(page);
  await saveSetup(page, 'Hole 3');

  await page.clock.setSystemTime(SUNDAY);
  await reopenApp(page);
  await importAndCompare(page);
  await reopenApp(page);
  await logNextDay(page);
  await reopenApp(page);
  await measurePads(page);

  await reopenApp(page);
  await expect(shown(page, /^Pads: 0\.\d h left/)).toBeVisible();
  await expect(shown(page, /^Pending \d+/)).toBeVisible();
  await setInDevPanel(page, 'Mobile signal', 'On');
  await expect(shown(page, 'Synced')).toBeVisible();
  await page.goto(await publish(page, login));

  await expect(shown(page, 'Heron Vale')).toBeVisible();
  await expect(shown(page, '2 events')).toBeVisible();
  await expect(shown(page, '1:15.000')).toBeVisible();
});
