import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import type { GeoPoint } from '../../domain/geo';
import type { TimingLine } from '../../domain/laps/timingLine';
import type { UnitSystem } from '../../domain/units';
import { space } from '../../theme';
import { Column, Row, RowGroup, TAP_SLOP } from '../ui';
import { GridMap } from './GridMap';
import { SpeedLegend } from './SpeedLegend';
import { StartFinish } from './StartFinish';
import { TileMap } from './TileMap';
import type { DrawnPath } from './useDrawnPaths';
import { useViewport } from './useViewport';
import { toGeo, type Viewport } from './viewport';
import { ZoomButtons } from './ZoomButtons';

const USUAL_HEIGHT = 260;

export interface MapProps {
  units: UnitSystem;
  /** Keeps the map off the network. Set it when there is no signal. */
  isGridOnly: boolean;
  line?: TimingLine | null;
  height?: number;
  /** Leaves out the legend and the zoom buttons, for maps that stand side by side. */
  isCompact?: boolean;
}

interface MapFrameProps extends MapProps {
  paths: readonly DrawnPath[];
  /** Where a map without paths starts. It can then be moved anywhere. */
  centre?: GeoPoint;
  accessibility: Pick<ViewProps, 'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'>;
  /** The place to zoom in on, if not the middle of the frame. */
  focus(): GeoPoint | null;
  onTap?(point: GeoPoint): void;
  /** Laid over the map. */
  children?(viewport: Viewport): ReactNode;
}

/** What every map shares: Google or the grid, the start/finish line, zoom and the legend. */
export function MapFrame(props: MapFrameProps): ReactElement {
  const { paths, centre, line, units, height = USUAL_HEIGHT, focus, onTap } = props;
  const NativeMap = useNativeViews().Map;
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * space.base);
  const size = useMemo(() => ({ width, height }), [width, height]);
  const points = useMemo(
    () => (centre ? [centre] : paths.flatMap((path) => path.points)),
    [centre, paths],
  );
  const { viewport, gesture, zoomBy } = useViewport(points, size, centre !== undefined);
  const tap = useTapGesture({
    testID: 'mapTap',
    runOnJS: true,
    enabled: onTap !== undefined,
    maxDistance: TAP_SLOP,
    onActivate: (finger) => onTap?.(toGeo(viewport, finger)),
  });
  const gestures = useCompetingGestures(gesture, tap);
  const ground = { viewport, lines: paths, origin: points[0]!, units };
  const speeds = paths.find((path) => path.speeds)?.speeds;
  const zoomButtons = (
    <ZoomButtons
      isUpright={!speeds}
      onZoomIn={() => zoomBy(2, focus() ?? viewport.centre)}
      onZoomOut={() => zoomBy(1 / 2, viewport.centre)}
    />
  );

  return (
    <RowGroup>
      <Row gap="none">
        <View
          // A hidden screen measures 0.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          style={[styles.frame, { height }]}
        >
          <View aria-hidden style={styles.drawing}>
            {NativeMap && !props.isGridOnly ? (
              <TileMap NativeMap={NativeMap} {...ground} />
            ) : (
              <GridMap {...ground} />
            )}
            {line && <StartFinish viewport={viewport} line={line} />}
          </View>
          <GestureDetector gesture={gestures}>
            <View
              accessible
              role="img"
              collapsable={false}
              {...props.accessibility}
              style={{ height }}
            />
          </GestureDetector>
          {props.children?.(viewport)}
        </View>
        {!speeds && !props.isCompact && zoomButtons}
      </Row>
      {speeds && !props.isCompact && (
        <Row gap="none" style={styles.footer}>
          <Column grows>
            <SpeedLegend speeds={speeds} units={units} />
          </Column>
          {zoomButtons}
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  footer: { paddingLeft: space.base },
});
