import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { Gps, GpsFix, LocationAccess } from '../recording';

// The phone keeps this name across updates, and ends a task whose name the app no longer defines.
const TASK_NAME = 'stintbook-gps';

const TOP_RATE: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Each delivery is a scheduled job on Android, which allows 250 a minute.
  timeInterval: 500,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

function toFix({ timestamp, coords }: Location.LocationObject): GpsFix {
  return {
    timestampMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: coords.speed,
    accuracyM: coords.accuracy,
  };
}

function permissionOf(
  whileInUse: Location.PermissionResponse,
  always: Location.PermissionResponse,
): LocationAccess['permission'] {
  if (whileInUse.status === Location.PermissionStatus.UNDETERMINED) return 'notAsked';
  if (!whileInUse.granted) return 'denied';
  return always.granted ? 'always' : 'whileInUse';
}

/** Call this at the top level of an entry point: the phone can start the app without any screen. */
export function defineGpsTask(receive: (fixes: GpsFix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    // iOS reports a lost signal as an error event, which holds no locations.
    if (data?.locations) await receive(data.locations.map(toFix));
  });
}

export const gps: Gps = {
  async access() {
    const [whileInUse, always, areServicesOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      permission: permissionOf(whileInUse, always),
      isPrecise:
        whileInUse.android?.accuracy !== 'coarse' && whileInUse.ios?.accuracy !== 'reduced',
      areServicesOn,
    };
  },

  async askWhileInUse() {
    await Location.requestForegroundPermissionsAsync();
  },

  async askAlways() {
    await Location.requestBackgroundPermissionsAsync();
  },

  openServicesSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async watch(listener) {
    const subscription = await Location.watchPositionAsync(TOP_RATE, (location) => {
      listener(toFix(location));
    });
    return () => subscription.remove();
  },

  startTask: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...TOP_RATE,
      // Deferred fixes wait in memory, and stopping throws them away.
      deferredUpdatesInterval: 0,
      deferredUpdatesDistance: 0,
      // The automotive type may pull fixes onto the public roads beside the circuit.
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stopTask() {
    if (!(await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
