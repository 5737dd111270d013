import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { valueAt } from '../../domain/analysis/cursor';
import type { GeoPoint } from '../../domain/geo';
import { corner } from '../../theme';
import { Text } from '../ui';
import { CursorDot } from './CursorDot';
import { MapFrame, type MapProps } from './MapFrame';
import { useDrawnPaths, type MapPath } from './useDrawnPaths';
import { toScreen, type Viewport } from './viewport';

const MARK_SIZE = 20;

interface MapMark {
  /** One or two characters, such as a corner's number. */
  label: string;
  point: GeoPoint;
}

function Mark({ viewport, label, point }: MapMark & { viewport: Viewport }): ReactElement {
  const { colors } = useTheme();
  const { x: left, y: top } = toScreen(viewport, point);
  const look = { backgroundColor: colors.raised, borderColor: colors.inkSoft };
  return (
    <View aria-hidden style={[styles.mark, look, { left, top }]}>
      <Text variant="caption" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

interface TrackMapProps extends MapProps {
  /** At least one. Keep the same array between renders, or every path is drawn afresh. */
  paths: readonly MapPath[];
  marks?: readonly MapMark[];
  /** A share of each path's columns, from 0 to 1. */
  cursor?: DerivedValue<number>;
}

/** One or several racing lines. */
export function TrackMap({ paths, marks = [], cursor, ...frame }: TrackMapProps): ReactElement {
  const { map } = useStrings();
  const drawn = useDrawnPaths(paths);

  function placeOfCursor(): GeoPoint | null {
    if (!cursor) return null;
    const { lat, lon } = paths[0]!;
    return { lat: valueAt(lat, cursor.get()), lon: valueAt(lon, cursor.get()) };
  }

  return (
    <MapFrame
      {...frame}
      paths={drawn}
      focus={placeOfCursor}
      accessibility={{ 'aria-label': map.racingLine }}
    >
      {(viewport) => (
        <>
          {marks.map((mark) => (
            <Mark key={mark.label} viewport={viewport} {...mark} />
          ))}
          {cursor &&
            drawn.map((path, index) => (
              <CursorDot key={index} viewport={viewport} path={path} cursor={cursor} />
            ))}
        </>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    margin: -MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
