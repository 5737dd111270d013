import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = folders.map((folder) => join(folder, 'chromium')).find(existsSync);
  if (!found) throw new Error('Put chromium on PATH, or set CHROMIUM to its full path.');
  return found;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/startServers.ts',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM ?? findChromium() },
    screenshot: 'only-on-failure',
  },
});
