import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { fontFamily, MOST_TEXT_SCALE, typeSize, type ColorName } from '../../theme';

type TextVariant = keyof typeof variants;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentred?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  isCentred = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const look = { color: colors[color], textAlign: isCentred ? ('center' as const) : undefined };
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={[variants[variant], look, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: typeSize.title, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: typeSize.heading, fontWeight: '700', letterSpacing: -0.2 },
  lead: { fontSize: typeSize.lead, fontWeight: '700' },
  strong: { fontSize: typeSize.body, fontWeight: '600' },
  body: { fontSize: typeSize.body, lineHeight: 23 },
  label: { fontSize: typeSize.detail, fontWeight: '600' },
  detail: { fontSize: typeSize.detail, lineHeight: 20 },
  caption: { fontSize: typeSize.caption, fontWeight: '500' },
  figureSmall: { fontSize: typeSize.detail, fontFamily: fontFamily.figures },
  figure: { fontSize: typeSize.lead, fontFamily: fontFamily.boldFigures },
  figureLarge: { fontSize: typeSize.title, fontFamily: fontFamily.boldFigures, letterSpacing: -1 },
  figureHero: {
    fontSize: typeSize.figure,
    fontFamily: fontFamily.boldFigures,
    letterSpacing: -1.5,
  },
});
