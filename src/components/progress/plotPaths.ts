/** A point's place in pixels. */
interface Spot {
  x: number;
  y: number;
}

// Each kind of mark is one SVG path, so hundreds of events need no more native views than one.

export function segmentsPath(pairs: readonly [Spot, Spot][]): string {
  return pairs.map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('');
}

export function circlesPath(spots: readonly Spot[], radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  const ring = `${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
  return spots.map(({ x, y }) => `M${x - radius} ${y}${ring}`).join('');
}

export function diamondsPath(spots: readonly Spot[], reach: number): string {
  const sides = `l${reach} ${-reach}l${reach} ${reach}l${-reach} ${reach}z`;
  return spots.map(({ x, y }) => `M${x - reach} ${y}${sides}`).join('');
}
