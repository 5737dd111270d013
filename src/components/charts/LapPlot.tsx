import { DashPathEffect, Rect, useFont } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { extent } from 'simple-statistics';
import { CartesianChart, Line } from 'victory-native';
import { useTheme } from '../../contexts/ThemeContext';
import { sectorEndShares, type LapAnalysis } from '../../domain/analysis/analyseLaps';
import { peakIndexes } from '../../domain/traces/thin';
import { fontFamily } from '../../theme';
import { fontFiles } from '../../theme/fontFiles';
import type { Channel } from './channels';
import { lookOf } from './lapLooks';

/** Every plot starts this far in, whatever its labels, so that one cursor lines up across all. */
export const AXIS_WIDTH = 36;

const AXIS_TYPE_SIZE = 10;
const MOST_POINTS = 400;
/** In display units. It keeps two near-equal laps from filling the delta graph with noise. */
const LEAST_SPAN = 0.2;
const Y_KEYS: 'yValue'[] = ['yValue'];
const PADDING = { left: AXIS_WIDTH };

type Point = { xValue: number; yValue: number };

function pointsOf(values: Float64Array | null, { perStored }: Channel): Point[] {
  if (!values) return [];
  return peakIndexes(values, MOST_POINTS).map((i) => ({
    xValue: i / (values.length - 1),
    yValue: values[i]! * perStored,
  }));
}

function rangeOf(points: readonly Point[]): [number, number] {
  const [lowest, highest] = extent(points.map((point) => point.yValue));
  const margin = Math.max((highest - lowest) * 0.1, (LEAST_SPAN - (highest - lowest)) / 2);
  return [lowest - margin, highest + margin];
}

export interface LapPlotProps {
  analysis: LapAnalysis;
  channel: Channel;
  /** Draws this lap alone, on the scale of them all. */
  onlyLap?: number;
}

export const LapPlot = memo(function LapPlot({
  analysis,
  channel,
  onlyLap,
}: LapPlotProps): ReactElement {
  const { colors } = useTheme();
  const font = useFont(fontFiles[fontFamily.figures], AXIS_TYPE_SIZE);
  const { lines, range } = useMemo(() => {
    const points = analysis.laps.map((lap) => pointsOf(lap[channel.column], channel));
    return { lines: points, range: rangeOf(points.flat()) };
  }, [analysis, channel]);
  const sectorEnds = sectorEndShares(analysis);
  const apexes = analysis.corners.map((corner) => corner.apexM / analysis.lengthM);

  return (
    <CartesianChart
      // Each lap keeps its own peaks, so the laps share no rows. The chart gets only their range.
      data={range.map((yValue, xValue) => ({ xValue, yValue }))}
      xKey="xValue"
      yKeys={Y_KEYS}
      domain={{ x: [0, 1] }}
      padding={PADDING}
      xAxis={{ tickValues: apexes, tickCount: apexes.length, lineColor: colors.hairline }}
      yAxis={[
        {
          font,
          tickCount: 3,
          labelPosition: 'inset',
          labelOffset: -AXIS_WIDTH,
          labelColor: colors.inkSoft,
          lineColor: colors.hairline,
        },
      ]}
    >
      {({ xScale, yScale, chartBounds }) => (
        <>
          {sectorEnds && (
            <Rect
              x={xScale(sectorEnds[0])}
              width={xScale(sectorEnds[1]) - xScale(sectorEnds[0])}
              height={chartBounds.bottom}
              color={colors.inkSoft}
              opacity={0.07}
            />
          )}
          {lines.map((points, lapIndex) => {
            if (lapIndex !== (onlyLap ?? lapIndex)) return null;
            const { letter, color, dashes } = lookOf(lapIndex);
            return (
              <Line
                key={letter}
                points={points.map(({ xValue, yValue }) => {
                  return { xValue, yValue, x: xScale(xValue), y: yScale(yValue) };
                })}
                color={colors[color]}
                strokeWidth={1.6}
                strokeJoin="round"
              >
                {dashes && <DashPathEffect intervals={dashes} />}
              </Line>
            );
          })}
        </>
      )}
    </CartesianChart>
  );
});
