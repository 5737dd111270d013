/** What iOS shows when it asks for location. */
export const LOCATION_REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Stintbook uses your location to time your laps, draw your racing line and set a start/finish line. GPS traces stay on this phone.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Stintbook keeps timing your laps while the screen is off or another app is open, and only while you record. GPS traces stay on this phone.',
  },
  ja: {
    NSLocationWhenInUseUsageDescription:
      'ラップタイムの計測、走行ラインの表示、スタート/フィニッシュラインの設定に位置情報を使用します。GPSの走行データはこの端末にのみ保存されます。',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      '画面が消えている間や他のアプリの使用中もラップタイムを計測するため、記録中に限り位置情報を使用します。GPSの走行データはこの端末にのみ保存されます。',
  },
};

/** Expo's template and libraries declare these for features that Stintbook doesn't have. */
export const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  // Push messages and icon badges, which come with expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
