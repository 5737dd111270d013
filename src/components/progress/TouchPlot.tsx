import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useStrings } from '../../contexts/LanguageContext';
import type { ShownEvent } from '../../domain/progress/progressFilters';
import {
  nearestPoint,
  type PlotPoint,
  type ProgressPlot,
} from '../../domain/progress/progressPlot';
import { TAP_SLOP, WITHIN_SLOP } from '../ui';
import { MARGIN, PlotDrawing } from './PlotDrawing';

const PLOT_HEIGHT = 170;

interface TouchPlotProps {
  plot: ProgressPlot<ShownEvent>;
  chosen: PlotPoint<ShownEvent>;
  onChoose(eventId: string): void;
}

/** A touch anywhere picks the nearest event, so no point is too small for a thumb. */
export function TouchPlot({ plot, chosen, onChoose }: TouchPlotProps): ReactElement {
  const { progress } = useStrings();
  const [fullWidth, setFullWidth] = useState(0);
  const size = { width: fullWidth - MARGIN.left - MARGIN.right, height: PLOT_HEIGHT };

  function chooseNear(touch: { x: number; y?: number }): void {
    onChoose(nearestPoint(plot.points, size, touch).event.id);
  }
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: WITHIN_SLOP,
    failOffsetY: WITHIN_SLOP,
    onUpdate: ({ x }) => chooseNear({ x: x - MARGIN.left }),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => chooseNear({ x: x - MARGIN.left, y: y - MARGIN.top }),
  });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={progress.chartLabel}
        onLayout={({ nativeEvent }) => setFullWidth(nativeEvent.layout.width)}
        style={styles.frame}
      >
        <View style={styles.untouchable}>
          {size.width > 0 && <PlotDrawing plot={plot} chosen={chosen} {...size} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { height: MARGIN.top + PLOT_HEIGHT + MARGIN.bottom },
  untouchable: { pointerEvents: 'none' },
});
