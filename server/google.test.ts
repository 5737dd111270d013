import { generateKeyPairSync } from 'node:crypto';
import { createLocalJWKSet, errors, type JWTPayload, SignJWT, UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import { googleVerifier } from './google';

const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const google = newKeys();
const publishedKeys = createLocalJWKSet({ keys: [google.publicKey.export({ format: 'jwk' })] });
const verify = googleVerifier(publishedKeys, ['android-client', 'ios-client']);

const driver = { sub: '1077', name: 'Demo Driver', email: 'demo-driver@example.com' };
const nowSeconds = Math.floor(Date.now() / 1000);
const goodClaims = {
  ...driver,
  iss: 'https://accounts.google.com',
  aud: 'android-client',
  exp: nowSeconds + 3600,
};

function idToken(claims: JWTPayload = {}, key = google.privateKey) {
  return new SignJWT({ ...goodClaims, ...claims }).setProtectedHeader({ alg: 'RS256' }).sign(key);
}

it.each(['https://accounts.google.com', 'accounts.google.com'])(
  'accepts issuer %s',
  async (iss) => {
    expect(await verify(await idToken({ iss }))).toEqual(driver);
  },
);

it.each(['android-client', 'ios-client'])('accepts a token for %s', async (aud) => {
  expect(await verify(await idToken({ aud }))).toEqual(driver);
});

it('accepts an account that shares no name', async () => {
  expect(await verify(await idToken({ name: undefined }))).toEqual({ ...driver, name: '' });
});

it.each([
  ['is for another app', { aud: 'other-client' }],
  ['is from another issuer', { iss: 'https://accounts.example.com' }],
  ['has expired', { exp: nowSeconds - 60 }],
  ['never expires', { exp: undefined }],
  ['names nobody', { sub: undefined }],
])('refuses a token that %s', async (_fault, claims) => {
  expect(await verify(await idToken(claims))).toBeNull();
});

it('refuses a token signed with another key', async () => {
  expect(await verify(await idToken({}, newKeys().privateKey))).toBeNull();
});

it('refuses an unsigned token', async () => {
  expect(await verify(new UnsecuredJWT(goodClaims).encode())).toBeNull();
});

it("doesn't blame the token when the keys can't be fetched", async () => {
  const offline = googleVerifier(
    () => Promise.reject(new errors.JWKSTimeout()),
    ['android-client'],
  );

  await expect(offline(await idToken())).rejects.toThrow(errors.JWKSTimeout);
});
