import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../src/device/Device';
import type { GpsFix } from '../../src/device/recording';
import { blockerOf } from '../../src/services/recording/access';
import { createCar } from '../simulation/car';
import { CIRCUITS } from '../simulation/circuits';
import { keepAcrossReloads, type DevSettings } from './devSettings';
import type { StandInGps } from './gps';

const FIX_INTERVAL_MS = 1000;
const TICK_MS = 200;
/** The car drives on while the app is closed, as if an Android phone had kept recording. */
const MOST_CATCH_UP_MS = 10 * 60_000;
const RECEIVERS = { good: { noiseM: 1, accuracyM: 3 }, weak: { noiseM: 7, accuracyM: 18 } };

interface Drive {
  /** The car's own time since it left the pits. It stands still while the car is parked. */
  drivenMs: number;
  /** The last fix's time. With a speed-up it runs ahead of the phone's clock. */
  gpsMs: number;
  /** The phone's time at the last fix. */
  phoneMs: number;
}

interface DriveParts {
  device: Pick<Device, 'clock' | 'storage'>;
  gps: StandInGps;
  settings: StoreApi<DevSettings>;
  receive(fixes: GpsFix[]): Promise<void>;
}

/** A car that waits in the pits at Heron Vale, and laps for as long as the GPS task runs. */
export async function simulateDrive({ device, gps, settings, receive }: DriveParts): Promise<void> {
  const { clock, storage } = device;
  const car = createCar({ circuit: CIRCUITS[0] });
  const inPits = (): Drive => ({ drivenMs: 0, gpsMs: clock.now(), phoneMs: clock.now() });
  const saved = createStore(inPits);
  await keepAcrossReloads(saved, storage, 'dev.drive');

  function fixesAt({ drivenMs, gpsMs }: Drive): GpsFix[] {
    const { gpsQuality, isParked } = settings.getState();
    if (gpsQuality === 'lost' || blockerOf(gps.state.getState())) return [];
    const { noiseM, accuracyM } = RECEIVERS[gpsQuality];
    const { lat, lon, speedMps } = car.fixAt(drivenMs, noiseM);
    return [{ timestampMs: gpsMs, lat, lon, speedMps: isParked ? 0 : speedMps, accuracyM }];
  }

  async function driveOn(): Promise<void> {
    const { speedUp, isParked } = settings.getState();
    const drive = { ...saved.getState() };
    drive.phoneMs = Math.max(drive.phoneMs, clock.now() - MOST_CATCH_UP_MS / speedUp);
    const fixes: GpsFix[] = [];
    while (drive.phoneMs + FIX_INTERVAL_MS / speedUp <= clock.now()) {
      drive.phoneMs += FIX_INTERVAL_MS / speedUp;
      drive.gpsMs += FIX_INTERVAL_MS;
      if (!isParked) drive.drivenMs += FIX_INTERVAL_MS;
      fixes.push(...fixesAt(drive));
    }
    if (fixes.length > 0) await receive(fixes);
    // Saved last, so that a reload can repeat fixes but never skip any.
    saved.setState(drive);
  }

  function waitInPits(): void {
    saved.setState(inPits());
    fixesAt(saved.getState()).forEach(gps.report);
  }

  async function tick(): Promise<void> {
    const { isTaskRunning } = gps.state.getState();
    if (isTaskRunning) await driveOn();
    else waitInPits();
    clock.after(isTaskRunning ? TICK_MS : FIX_INTERVAL_MS, tick);
  }

  await tick();
}
