import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { useTheme } from '../../contexts/ThemeContext';
import { valueAt } from '../../domain/analysis/cursor';
import type { Column } from '../../domain/traces/columns';
import { fontFamily, typeSize, type ColorName } from '../../theme';
import { formatFigure, type Figure } from './channels';
import type { Cursor } from './cursor';

// Of React Native's views, only a TextInput can be given new text from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Space Mono's advance. The width is fixed, so that no new figure needs a layout. */
const CHARACTER_WIDTH = typeSize.detail * 0.612;
const CARET_WIDTH = 3;

interface ReadOutProps {
  values: Column;
  figure: Figure;
  cursor: Cursor;
  color?: ColorName;
  textAlign?: 'left' | 'right';
  testID?: string;
}

/** The value under the cursor. Screen readers get it from the graph instead. */
export function ReadOut({
  values,
  figure,
  cursor: { share },
  color = 'ink',
  textAlign = 'right',
  testID,
}: ReadOutProps): ReactElement {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => {
    const text = formatFigure(valueAt(values, share.get()), figure);
    // A render sets the native `text` from `defaultValue`.
    return { text, defaultValue: text };
  });

  const width = Math.ceil(figure.characters * CHARACTER_WIDTH) + CARET_WIDTH;

  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      allowFontScaling={false}
      testID={testID}
      animatedProps={animatedProps}
      style={[styles.figure, { color: colors[color], width, textAlign }]}
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    height: 20,
    padding: 0,
    fontFamily: fontFamily.boldFigures,
    fontSize: typeSize.detail,
    includeFontPadding: false,
    pointerEvents: 'none',
  },
});
