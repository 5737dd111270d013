import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const optional = z.string().trim().default('');
const clientId = optional.pipe(
  z.string().endsWith('.apps.googleusercontent.com', 'must be a Google client id'),
);

const developmentSchema = z.object({
  SERVER_URL: optional,
  GOOGLE_ANDROID_CLIENT_ID: optional,
  GOOGLE_IOS_CLIENT_ID: optional,
  GOOGLE_MAPS_ANDROID_KEY: optional,
  GOOGLE_MAPS_IOS_KEY: optional,
});

const releaseSchema = developmentSchema.extend({
  // Both platforms block plain HTTP in a release build.
  SERVER_URL: z.url({ protocol: /^https$/, error: "must be the server's https:// address" }),
  GOOGLE_ANDROID_CLIENT_ID: clientId,
  GOOGLE_IOS_CLIENT_ID: clientId,
});

type Settings = z.infer<typeof developmentSchema>;

/** Expo sets NODE_ENV to `production` for a release bundle or a release native build. */
export function readSettings(environment: Environment): Settings {
  const schema = environment.NODE_ENV === 'production' ? releaseSchema : developmentSchema;
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(
    `A release build needs its settings: ${faults.join('; ')}. ` +
      'Set them in .env or the environment, as docs/setup.md describes.',
  );
}
