/** Numbers from 0 up to 1 that are the same for the same seed, on every engine. */
export function seededRandom(seed: number): () => number {
  // Spreads neighbouring seeds, whose first numbers would otherwise be almost equal.
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
