import type { typedLaps as english } from '../en/typedLaps';

export const typedLaps: typeof english = {};
