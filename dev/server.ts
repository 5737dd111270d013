import { closeOnSignals } from '../server/shutdown';
import { DATABASE_URL } from '../test/server/postgres';
import { startDevServer } from './devServer';
import { PORTS } from './ports';

async function main(): Promise<void> {
  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    port: Number(process.env.PORT || PORTS.server),
    host: process.env.HOST || undefined,
  });
  closeOnSignals(server.close);
  console.log(`The dev server is at ${server.url}, and accepts test logins.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
