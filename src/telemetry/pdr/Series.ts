/** One channel's values in time order. Each holds until the next. */
export class Series {
  readonly timesMs: number[] = [];
  readonly values: number[] = [];
  private cursor = -1;

  add(timeMs: number, value: number): void {
    const { timesMs, values } = this;
    let at = timesMs.length;
    // A step back means that this time or the last is garbled. The one before them says which.
    if (at > 0 && timeMs < timesMs[at - 1]!) at -= 1;
    if (at > 0 && timeMs < timesMs[at - 1]!) return;
    timesMs[at] = timeMs;
    values[at] = value;
  }

  /** The value in force at a time, or NaN if there is none. Ask in rising order of time. */
  valueAt(timeMs: number): number {
    const { timesMs } = this;
    let at = this.cursor;
    while (at + 1 < timesMs.length && timesMs[at + 1]! <= timeMs) at += 1;
    this.cursor = at;
    return this.values[at] ?? NaN;
  }
}
