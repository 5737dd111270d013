import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { corner, space } from '../../theme';
import { moveCursor, type Cursor } from '../charts/cursor';
import { Icon, Tappable } from '../ui';

function pause(cursor: Cursor): void {
  moveCursor(cursor, cursor.share.get(), 'nobody');
}

/** At the end of the lap, it starts again. */
function play(cursor: Cursor): void {
  const share = cursor.share.get();
  moveCursor(cursor, share < 1 ? share : 0, 'video');
}

interface PlayButtonProps {
  cursor: Cursor;
  isPlaying: boolean;
}

/** Playing also stops when the button leaves the screen, or the app does. */
export function PlayButton({ cursor, isPlaying }: PlayButtonProps): ReactElement {
  const { video } = useStrings().session;
  const { colors } = useTheme();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => pause(cursor));
    return () => {
      subscription.remove();
      pause(cursor);
    };
  }, [cursor]);

  return (
    <Tappable
      aria-label={isPlaying ? video.pause : video.play}
      onPress={() => (isPlaying ? pause(cursor) : play(cursor))}
      style={styles.target}
    >
      <View style={[styles.disc, { backgroundColor: colors.brand }]}>
        <Icon name={isPlaying ? 'pause' : 'play'} color="onBrand" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    inset: 0,
    padding: space.tight,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  disc: { padding: space.tight, borderRadius: corner.pill },
});
