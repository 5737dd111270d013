import type { Clock } from '../../device/Device';
import type { GpsFix } from '../../device/recording';
import { GPS_SILENCE_MS, type GpsReading } from '../../domain/liveRecording';
import { accuracyMOf } from './trustFix';

/** How fixes have been arriving since the app started, and how their time maps to the phone's. */
export class Reception {
  reading: GpsReading | null = null;
  gpsNowMs: number | null = null;
  private steadyMinusGpsMs = Infinity;

  constructor(private readonly clock: Clock) {}

  hear(fix: GpsFix): void {
    this.reading = { accuracyM: accuracyMOf(fix), atSteadyMs: this.clock.steadyMs() };
    this.gpsNowMs = fix.timestampMs;
  }

  /** The promptest delivery sets the clock, so that a late one can't turn the lap time back. */
  alignClocks(gpsMs: number): void {
    this.steadyMinusGpsMs = Math.min(this.steadyMinusGpsMs, this.clock.steadyMs() - gpsMs);
  }

  toSteadyMs(gpsMs: number | null): number | null {
    const isAligned = this.steadyMinusGpsMs !== Infinity;
    return gpsMs !== null && isAligned ? gpsMs + this.steadyMinusGpsMs : null;
  }

  isSilent(): boolean {
    return !this.reading || this.clock.steadyMs() - this.reading.atSteadyMs >= GPS_SILENCE_MS;
  }
}
