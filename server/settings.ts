import { z } from 'zod';

function commaSeparated(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform(commaSeparated)
    .pipe(z.array(z.string().endsWith('.apps.googleusercontent.com')).min(1)),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((text) => new URL(text))
    .refine((url) => url.pathname === '/')
    .transform((url) => url.origin),
  CONTACT_EMAIL: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().transform(commaSeparated).pipe(z.array(proxy)).default([]),
});

type Settings = z.infer<typeof settingsSchema>;

const EXPECTED: Record<keyof Settings, string> = {
  DATABASE_URL: "PostgreSQL's address, such as postgres://user:password@host:5432/stintbook",
  GOOGLE_CLIENT_IDS: "the app's Google client ids (….apps.googleusercontent.com), with commas",
  PUBLIC_URL: "this server's public address with no path, such as https://stintbook.example.com",
  CONTACT_EMAIL: 'the e-mail address that the privacy and deletion pages give',
  HOST: 'the address to listen on',
  PORT: 'a port number',
  TRUSTED_PROXIES: "your proxies' addresses or ranges with commas, such as loopback,10.0.0.0/8",
};

/** Throws an error that names every wrong setting, and never a value: those hold passwords. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;

  const names = new Set(parsed.error.issues.map(({ path }) => path[0] as keyof Settings));
  throw new Error([...names].map((name) => `Set ${name} to ${EXPECTED[name]}.`).join('\n'));
}
