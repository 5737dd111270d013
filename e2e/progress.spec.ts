import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { openTab, shown, signIn, tap } from './preview';

test("the demo driver taps the chart's first point and opens that event", async ({ page }) => {
  await signIn(page, `demo-driver-${randomUUID().slice(0, 8)}`);
  // The warning about worn pads comes once all three seasons are in.
  await shown(page, /Track pads/).waitFor();
  await openTab(page, 'Tracks');
  await tap(page, /^Grand Prix/);

  await page.getByRole('img', { name: /^A chart/ }).click({ position: { x: 45, y: 160 } });
  await tap(page, /^23 Mar/);

  await expect(shown(page, /^First track day/)).toBeVisible();
});
