/** One value for each fix of a trace, or for each point of a lap. */
export type Column = ArrayLike<number>;

/** The last index of a rising column whose value is at most `value`, or 0 if there is none. */
export function indexAtOrBefore(rising: Column, value: number): number {
  'worklet';
  let low = 0;
  let high = rising.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (rising[middle]! <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Where a rising column reaches `value`, as an index with a fraction. Held to the column's ends. */
export function placeOf(rising: Column, value: number): number {
  'worklet';
  const index = indexAtOrBefore(rising, value);
  if (index === rising.length - 1 || value <= rising[index]!) return index;
  return index + (value - rising[index]!) / (rising[index + 1]! - rising[index]!);
}

/** A column's value at an index with a fraction. */
export function readAt(column: Column, place: number): number {
  'worklet';
  const index = place | 0;
  const before = column[index]!;
  return place === index ? before : before + (column[index + 1]! - before) * (place - index);
}

/** `placeOf` for many values, which must rise too. */
export function placesOf(rising: Column, values: Column): Float64Array {
  const count = values.length;
  const last = rising.length - 1;
  const places = new Float64Array(count);
  let index = indexAtOrBefore(rising, values[0] ?? 0);
  for (let i = 0; i < count; i += 1) {
    const value = values[i]!;
    while (index < last && rising[index + 1]! <= value) index += 1;
    const before = rising[index]!;
    const isAtEnd = index === last || value < before;
    places[i] = isAtEnd ? index : index + (value - before) / (rising[index + 1]! - before);
  }
  return places;
}

/** `readAt` for many places. */
export function readAll(column: Column, places: Float64Array): Float64Array {
  const count = places.length;
  const values = new Float64Array(count);
  for (let i = 0; i < count; i += 1) values[i] = readAt(column, places[i]!);
  return values;
}

/** Evenly spaced values from `first` to exactly `last`, no more than `step` apart. */
export function evenSteps(first: number, last: number, step: number): Float64Array {
  const steps = Math.max(1, Math.ceil((last - first) / step));
  const values = new Float64Array(steps + 1);
  for (let i = 0; i < steps; i += 1) values[i] = first + ((last - first) * i) / steps;
  values[steps] = last;
  return values;
}

/** The distance along a path, on a plane, up to each of its points. */
export function distancesAlong(x: Column, y: Column): Float64Array {
  const count = x.length;
  const distances = new Float64Array(count);
  for (let i = 1; i < count; i += 1) {
    distances[i] = distances[i - 1]! + Math.hypot(x[i]! - x[i - 1]!, y[i]! - y[i - 1]!);
  }
  return distances;
}

/** The index of the lowest value from `first` to `last`, both included. */
export function indexOfLowest(column: Column, first: number, last: number): number {
  let lowest = first;
  for (let i = first + 1; i <= last; i += 1) if (column[i]! < column[lowest]!) lowest = i;
  return lowest;
}

/** The index of the highest value from `first` to `last`, both included. */
export function indexOfHighest(column: Column, first: number, last: number): number {
  let highest = first;
  for (let i = first + 1; i <= last; i += 1) if (column[i]! > column[highest]!) highest = i;
  return highest;
}
