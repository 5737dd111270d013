import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Progress } from '../../domain/progress/progress';
import { plotOf } from '../../domain/progress/progressPlot';
import { MARGIN, PlotDrawing } from '../progress/PlotDrawing';

const PLOT_HEIGHT = 100;

/** Hidden from screen readers: the seasons under it say the same. */
export function BestLapPlot({ progress }: { progress: Progress }): ReactElement {
  const [width, setWidth] = useState(0);
  const plot = plotOf(progress);
  const best = plot.points.findLast(({ event }) => event.isPersonalBest)!;
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width - MARGIN.left - MARGIN.right)
      }
      style={{ height: MARGIN.top + PLOT_HEIGHT + MARGIN.bottom }}
    >
      {width > 0 && <PlotDrawing plot={plot} chosen={best} width={width} height={PLOT_HEIGHT} />}
    </View>
  );
}
