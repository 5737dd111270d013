import { expect, test, type Page } from '@playwright/test';
import { importSample } from './importing';
import { shown, signIn, tap } from './preview';

async function dragToFinish(page: Page, graphLabel: string) {
  const graph = page.getByRole('slider', { name: graphLabel });
  await graph.hover();
  const { x, y, width, height } = (await graph.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('dragging the speed graph to the finish shows the whole gap on the delta', async ({
  page,
}) => {
  await signIn(page);
  await importSample(page);
  await tap(page, 'Compare laps');
  await shown(page, 'Where the time went').waitFor();
  const gapSeconds = Number(await shown(page, /^\+\d+\.\d{3}$/).textContent());

  await dragToFinish(page, 'Speed graph');

  const deltaSeconds = async () => Number(await page.getByTestId('deltaMs B').inputValue());
  await expect.poll(async () => Math.abs((await deltaSeconds()) - gapSeconds)).toBeLessThan(0.006);
});
