export const typedLaps = {};
