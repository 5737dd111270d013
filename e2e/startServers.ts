import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { startDevServer } from '../dev/devServer';
import { createThrowAwayDatabase } from '../test/server/postgres';

const PREVIEW_FOLDER = join(__dirname, '../dev/preview');

function buildPreview() {
  const expo = ['--require', 'promise.withresolvers/auto', require.resolve('expo/bin/cli')];
  execFileSync(process.execPath, [...expo, 'export', '-p', 'web', PREVIEW_FOLDER], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/**
 * Builds and serves the preview, beside a dev server on a database of its own. To use those of
 * `npm run dev` instead, set PREVIEW_URL and SERVER_URL.
 */
export default async function startServers() {
  if (process.env.PREVIEW_URL) return undefined;
  buildPreview();
  const database = await createThrowAwayDatabase();
  const server = await startDevServer({ databaseUrl: database.url, port: 0 });
  const vite = await import('vite');
  const preview = await vite.preview({
    root: PREVIEW_FOLDER,
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.SERVER_URL = server.url;
  process.env.PREVIEW_URL = preview.resolvedUrls.local[0];

  return async () => {
    await preview.close();
    await server.close();
    await database.drop();
  };
}
