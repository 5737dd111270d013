import { expect, it } from 'vitest';
import { readSettings } from './settings';

const release = {
  NODE_ENV: 'production',
  SERVER_URL: 'https://stintbook.example.com',
  GOOGLE_ANDROID_CLIENT_ID: 'android.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
};
const required = ['SERVER_URL', 'GOOGLE_ANDROID_CLIENT_ID', 'GOOGLE_IOS_CLIENT_ID'];

it('lets a development build go without any setting', () => {
  expect(readSettings({ NODE_ENV: 'development' }).SERVER_URL).toBe('');
});

it('lets a release build go without Maps keys', () => {
  expect(readSettings(release).GOOGLE_MAPS_ANDROID_KEY).toBe('');
});

it.each(required)('stops a release build without %s', (name) => {
  expect(() => readSettings({ ...release, [name]: undefined })).toThrow(`${name} must be`);
});

it.each(required)('stops a release build whose %s is blank, as in .env.example', (name) => {
  expect(() => readSettings({ ...release, [name]: '' })).toThrow(`${name} must be`);
});

it('stops a release build whose server has no HTTPS', () => {
  const plainHttp = { ...release, SERVER_URL: 'http://stintbook.example.com' };

  expect(() => readSettings(plainHttp)).toThrow('https://');
});

it('takes a Maps key of only spaces as no key', () => {
  expect(readSettings({ GOOGLE_MAPS_IOS_KEY: ' ' }).GOOGLE_MAPS_IOS_KEY).toBe('');
});
