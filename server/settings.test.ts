import { expect, it } from 'vitest';
import { RELEASE_SETTINGS } from '../test/server/serverProcess';
import { readSettings } from './settings';

const required = { ...RELEASE_SETTINGS, DATABASE_URL: 'postgres://localhost/stintbook' };

it('listens on loopback and trusts no proxy unless told to', () => {
  const settings = readSettings({ ...required, PORT: '' });

  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXIES: [] });
});

it('reads a list typed with spaces and a last comma', () => {
  const settings = readSettings({ ...required, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,' });

  expect(settings.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8']);
});

it('drops the slash after the public address', () => {
  const settings = readSettings({ ...required, PUBLIC_URL: 'https://laps.example.com/' });

  expect(settings.PUBLIC_URL).toBe('https://laps.example.com');
});

it('names all the missing settings at once', () => {
  expect(() => readSettings({})).toThrow(/DATABASE_URL.*CLIENT_IDS.*PUBLIC_URL.*CONTACT_EMAIL/s);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/stintbook'],
  ['GOOGLE_CLIENT_IDS', ','],
  ['PUBLIC_URL', 'laps.example.com'],
  ['PUBLIC_URL', 'https://example.com/laps'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
])('says what %s should be instead of %s', (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(`Set ${name} to`);
});
