/** Makes 4.999999999999999 the 5 that it stands for. */
export function withoutFloatError(value: number): number {
  return Number(value.toFixed(9));
}

/** What is left is shown to a tenth, and never as more than it is. */
export function roundLeft(value: number): number {
  return Math.floor(withoutFloatError(value * 10)) / 10;
}

/** A rate is never shown as slower than it is. Tread in inches wears by thousandths an hour. */
export function roundRate(ratePerHour: number): number {
  const scale = ratePerHour < 0.1 ? 1000 : 100;
  return Math.ceil(withoutFloatError(ratePerHour * scale)) / scale;
}

export function roundDriven(hours: number): number {
  return Math.round(hours * 10) / 10;
}
