export const space = { hair: 4, tight: 8, base: 16, wide: 24, section: 32, screen: 48 } as const;

export const corner = { control: 8, card: 12, pill: 999 } as const;

export const typeSize = {
  caption: 12,
  detail: 14,
  body: 16,
  lead: 18,
  heading: 22,
  title: 26,
  figure: 36,
  hero: 48,
} as const;

/** Android's largest text. An iPhone's reaches 3.6 times, where a lap time outgrows the screen. */
export const MOST_TEXT_SCALE = 2;

export const fontFamily = { figures: 'SpaceMono-Regular', boldFigures: 'SpaceMono-Bold' } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 48;
