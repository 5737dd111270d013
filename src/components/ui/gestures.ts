/** A finger that moves no further than this has tapped. */
export const TAP_SLOP = 8;

/** A drag must leave this range sideways. One that leaves it up or down scrolls the page. */
export const WITHIN_SLOP: [number, number] = [-TAP_SLOP, TAP_SLOP];
