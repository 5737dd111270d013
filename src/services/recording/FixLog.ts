import type { GpsFix } from '../../device/recording';
import { TraceBuilder, type BuiltTrace } from '../../domain/traces/TraceBuilder';
import { trustFix, type TrustedFix } from './trustFix';

/**
 * Up to this many opening fixes, cut off from the rest by a gap, are old ones from the phone's
 * cache. Their age can't tell: the phone's clock may disagree with GPS time.
 */
const MOST_STALE_FIXES = 5;

/** A recording's fixes. What it holds depends on which fixes came, never on their order. */
export class FixLog {
  /** In time order. */
  readonly trusted: TrustedFix[] = [];
  private readonly received: GpsFix[] = [];

  /** Gives the index in `trusted` from which fixes are new, or were judged again. */
  add(fixes: readonly GpsFix[]): number {
    const { received, trusted } = this;
    let firstNew = received.length;
    for (const fix of fixes) firstNew = Math.min(firstNew, this.insert(fix) ?? Infinity);

    const fromMs = received[firstNew]?.timestampMs ?? Infinity;
    const unchanged = trusted.findLastIndex((fix) => fix.timeMs < fromMs) + 1;
    trusted.length = unchanged;
    for (const fix of received.slice(firstNew)) {
      const trustedFix = trustFix(fix, trusted.at(-1));
      if (trustedFix) trusted.push(trustedFix);
    }
    return unchanged;
  }

  /** The time from the oldest fix to the newest, trusted or not. */
  spanMs(): number {
    return (this.received.at(-1)?.timestampMs ?? 0) - (this.received[0]?.timestampMs ?? 0);
  }

  /** Null until one trusted fix has followed on from another. */
  buildTrace(): BuiltTrace | null {
    const runs = this.unbrokenRuns().filter((run) => run.length > 1);
    while (runs.length > 1 && runs[0]!.length <= MOST_STALE_FIXES) runs.shift();
    const builder = new TraceBuilder();
    for (const run of runs) run.forEach((fix) => builder.add(fix));
    return builder.build();
  }

  /** Gives the fix's index, or null for a repeat. */
  private insert(fix: GpsFix): number | null {
    const before = this.received.findLastIndex((other) => other.timestampMs <= fix.timestampMs);
    if (this.received[before]?.timestampMs === fix.timestampMs) return null;
    this.received.splice(before + 1, 0, fix);
    return before + 1;
  }

  private unbrokenRuns(): TrustedFix[][] {
    const runs: TrustedFix[][] = [];
    for (const fix of this.trusted) {
      if (fix.followsOn) runs[runs.length - 1]!.push(fix);
      else runs.push([fix]);
    }
    return runs;
  }
}
