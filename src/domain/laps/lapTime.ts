/** `1:54.619` */
export function formatLapTime(timeMs: number): string {
  const wholeMs = Math.round(timeMs);
  const minutes = Math.floor(wholeMs / 60_000);
  const seconds = ((wholeMs % 60_000) / 1000).toFixed(3);
  return `${minutes}:${seconds.padStart(6, '0')}`;
}

/** `1:54.6`, cut off and not rounded, as on a running stopwatch. */
export function formatToTenths(timeMs: number): string {
  return formatLapTime(timeMs).slice(0, -2);
}

/** `−0.412` or `+0.087` */
export function formatGap(gapMs: number, decimals = 3): string {
  const seconds = (Math.abs(gapMs) / 1000).toFixed(decimals);
  const isFaster = gapMs < 0 && Number(seconds) > 0;
  return `${isFaster ? '−' : '+'}${seconds}`;
}

/** `101.0 s` */
export function formatSeconds(timeMs: number): string {
  return `${(timeMs / 1000).toFixed(1)} s`;
}
