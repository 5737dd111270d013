/** A finger that moves no further than this has tapped. */
export const TAP_SLOP = 8;

const WITHIN_SLOP: [number, number] = [-TAP_SLOP, TAP_SLOP];

/** A drag that has to start sideways. One that starts up or down scrolls the page. */
export const SIDEWAYS = { activeOffsetX: WITHIN_SLOP, failOffsetY: WITHIN_SLOP };
