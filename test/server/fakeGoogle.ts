import type { VerifyGoogleToken } from '../../server/google';

/** Accepts `test:<sub>`. `test:demo-driver` is Demo Driver, demo-driver@example.com. */
export const fakeGoogle: VerifyGoogleToken = async (idToken) => {
  const sub = idToken.match(/^test:([\x20-\x7e]{1,255})$/)?.[1];
  if (!sub) return null;
  const name = sub.replaceAll('-', ' ').replace(/\b\w/g, (initial) => initial.toUpperCase());
  return { sub, name, email: `${sub}@example.com` };
};
