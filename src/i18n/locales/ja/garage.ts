import type { garage as english } from '../en/garage';

export const garage: typeof english = {};
