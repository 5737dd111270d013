/** `32.5` or `−2.8` */
export function formatSetting(value: number): string {
  return String(value).replace('-', '−');
}

/** `+4.5` or `−0.2`: a tire's rise, or a setting's change. Null unless both ends are known. */
export function formatChange(from: number | null, to: number | null): string | null {
  if (from === null || to === null) return null;
  const change = Number((to - from).toFixed(3));
  return `${change < 0 ? '−' : '+'}${Math.abs(change)}`;
}
