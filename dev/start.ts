import { existsSync, readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs, parseEnv } from 'node:util';
import { concurrently } from 'concurrently';
import { DATABASE_URL } from '../test/server/postgres';
import { startDevServer } from './devServer';
import { PORTS } from './ports';

// Metro calls Promise.withResolvers, which Node 20 lacks.
const EXPO_START = 'node --require promise.withresolvers/auto node_modules/expo/bin/cli start';

// Expo then needs no internet, announces nothing on the network, and opens or writes nothing.
const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

/** The development build took its Maps keys from this file, and the phone entry has to agree. */
function rootSettings(): NodeJS.Dict<string> {
  return existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
}

function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function printDirections(isOpenToLan: boolean): void {
  const hosts = isOpenToLan ? [...lanAddresses(), 'localhost'] : ['localhost'];
  const metroUrls = hosts.map((host) => `http://${host}:${PORTS.phone}`).join(' or ');
  const reach = isOpenToLan
    ? 'Anyone on this network can use the test logins.'
    : 'For a phone on the same Wi-Fi, run `npm run dev -- --lan`.';

  console.log(`
  Preview  Open http://localhost:${PORTS.preview} in Chromium. The first load takes about a minute.
  Phone    Make a development build (docs/setup.md) and open ${metroUrls} in it.
           ${reach}
  Server   http://localhost:${PORTS.server}, with test logins.

  Ctrl-C stops all three.
`);
}

/** Settles when both have ended. If one ends, so does the other. */
async function runBundlers(isOpenToLan: boolean): Promise<void> {
  const phoneHost = isOpenToLan ? '--lan' : '--localhost';
  const phone = {
    name: 'phone',
    command: `${EXPO_START} dev/phone --dev-client ${phoneHost} --port ${PORTS.phone}`,
    env: { ...rootSettings(), ...process.env, ...QUIET_EXPO },
  };
  // A browser gives SQLite its storage only on localhost or HTTPS, so the preview stays here.
  const preview = {
    name: 'preview',
    command: `${EXPO_START} dev/preview --web --localhost --port ${PORTS.preview}`,
    env: QUIET_EXPO,
  };
  await concurrently([phone, preview], { killOthersOn: ['success', 'failure'] }).result.catch(
    () => {
      throw new Error('A bundler stopped, so everything else has too.');
    },
  );
}

async function main(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    port: PORTS.server,
    host: lan ? '0.0.0.0' : '127.0.0.1',
  });
  printDirections(lan);
  await runBundlers(lan).finally(server.close);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
