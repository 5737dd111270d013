export const setups = {};
