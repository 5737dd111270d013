import { buildApp } from './app';
import { googlePublicKeys, googleVerifier } from './google';
import { readSettings } from './settings';
import { closeOnSignals } from './shutdown';
import { openPostgresStore } from './store/postgres';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const store = await openPostgresStore(settings.DATABASE_URL);
  const app = buildApp({
    store,
    verifyGoogleToken: googleVerifier(googlePublicKeys(), settings.GOOGLE_CLIENT_IDS),
    contactEmail: settings.CONTACT_EMAIL,
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    logger: true,
  });
  app.addHook('onClose', () => store.close());
  closeOnSignals(() => app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
