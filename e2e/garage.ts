import type { Page } from '@playwright/test';
import { fillIn, openTab, shown, tap } from './preview';

/** From any tab, adds a car, and ends on it. A driver's first car is their default. */
export async function addCar(page: Page, make: string, model: string) {
  await openTab(page, 'Garage');
  await tap(page, 'Add car');
  await fillIn(page, 'Make', make);
  await fillIn(page, 'Model', model);
  await tap(page, 'Save');
  await shown(page, 'No consumables yet').waitFor();
}
