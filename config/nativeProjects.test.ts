import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { PRIVATE_FOLDER_NAME } from '../src/device/privateFolder';

// A copy, so that neither a developer's .env nor their android/ and ios/ folders take part.
const project = mkdtempSync(join(tmpdir(), 'stintbook-prebuild-'));

async function expo(command: string, settings = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), ...command.split(' ')],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    },
  );
  return stdout;
}

async function introspect(settings = {}) {
  const { extra, _internal } = JSON.parse(await expo('config --type introspect --json', settings));
  return { extra, ..._internal.modResults.android, ..._internal.modResults.ios };
}

function generated(path: string) {
  return readFileSync(join(project, path), 'utf8');
}

let manifest: AndroidManifest;
let infoPlist: InfoPlist;

beforeAll(async () => {
  for (const file of ['app.config.ts', 'package.json']) cpSync(file, join(project, file));
  for (const folder of ['assets', 'config', 'node_modules', 'src']) {
    symlinkSync(resolve(folder), join(project, folder), 'junction');
  }
  await expo('prebuild --no-install');
  ({ manifest, infoPlist } = await introspect());
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('the Android project', () => {
  const application = () => AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;

  it('asks only for the permissions that the app uses', () => {
    const asked = manifest.manifest['uses-permission']!.filter(({ $ }) => !$['tools:node']);

    expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it("stays out of Google's backups", () => {
    expect(application()['android:allowBackup']).toBe('false');
  });

  it('has rules for what a phone-to-phone transfer copies', () => {
    expect(application()['android:dataExtractionRules']).toMatch(/secure_store/);
  });

  it("takes Google's sign-in redirect", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('com.stintbook.app');
  });

  it('turns with the phone', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;

    expect(activity['android:screenOrientation']).toBe('unspecified');
  });

  it("gives the system's dialogs our accent", () => {
    expect(generated('android/app/src/main/res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/accent</item>',
    );
  });
});

describe('the iOS project', () => {
  const locationReasons = [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ];

  it('asks only for location', () => {
    // The development launcher adds this one, and takes it out of a release build.
    const asked = Object.keys(infoPlist).filter(
      (key) => key.includes('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(asked.sort()).toEqual(locationReasons);
  });

  it.each(locationReasons)('says in %s that location is for laps', (key) => {
    expect(infoPlist[key]).toContain('your laps');
  });

  it.each(locationReasons)('has %s in Japanese', (key) => {
    expect(generated('ios/Stintbook/Supporting/ja.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`${key}.*ラップタイム`),
    );
  });

  it('runs in the background only for location', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('keeps the folder of traces and videos out of iCloud', () => {
    expect(generated('ios/Stintbook/AppDelegate.swift')).toMatch(
      new RegExp(`didFinishLaunching.*"${PRIVATE_FOLDER_NAME}".*isExcludedFromBackup = true`, 's'),
    );
  });

  it('has no push entitlement', () => {
    expect(generated('ios/Stintbook/Stintbook.entitlements')).not.toContain('aps-environment');
  });

  it('turns with the phone', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });
});

describe('a build with a Maps key for Android only', () => {
  let build: Awaited<ReturnType<typeof introspect>>;

  beforeAll(async () => {
    build = await introspect({ GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: '' });
  });

  it('has the key in its manifest', () => {
    const { getMainApplicationMetaDataValue } = AndroidConfig.Manifest;

    expect(getMainApplicationMetaDataValue(build.manifest, 'com.google.android.geo.API_KEY')).toBe(
      'android-key',
    );
  });

  it('tells the app to mount a map on Android only', () => {
    expect(build.extra).toMatchObject({
      android: { hasMapsKey: true },
      ios: { hasMapsKey: false },
    });
  });
});
