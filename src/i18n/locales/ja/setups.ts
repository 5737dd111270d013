import type { setups as english } from '../en/setups';

export const setups: typeof english = {};
