import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { typeSize, type ColorName } from '../../theme';
import { Text } from '../ui';

// Space Mono's measures, as shares of the font size.
const CHARACTER_WIDTH = 0.612;
const LETTER_SPACING = -0.03;
const LINE_HEIGHT = 1.15;
const SPARE_CHARACTERS = 0.25;

interface BigFigureProps {
  text: string;
  /** The usual length of the text. A shorter one is drawn no larger. */
  characters: number;
  color?: ColorName;
}

/** Figures as large as the room that they are given. */
export function BigFigure({ text, characters, color }: BigFigureProps): ReactElement {
  const [room, setRoom] = useState<LayoutRectangle | null>(null);
  const length = Math.max(characters, text.length) + SPARE_CHARACTERS;
  const textWidth = length * (CHARACTER_WIDTH + LETTER_SPACING);
  const fitting = room ? Math.min(room.width / textWidth, room.height / LINE_HEIGHT) : 0;
  const fontSize = Math.max(typeSize.lead, Math.floor(fitting));

  return (
    <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
      <Text
        variant="figure"
        color={color}
        isCentred
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          letterSpacing: fontSize * LETTER_SPACING,
        }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center' },
});
