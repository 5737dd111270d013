import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { PlotPoint, ProgressPlot } from '../../domain/progress/progressPlot';
import { fontFamily } from '../../theme';
import { circlesPath, diamondsPath, segmentsPath } from './plotPaths';

/** The room around the plot, for its labels and for marks at its edge. */
export const MARGIN = { left: 50, top: 12, right: 8, bottom: 24 };
const LABEL_SIZE = 11;
/** Past this many events, a line through them all is a scribble. */
const MOST_JOINED_POINTS = 60;

interface PlotProps {
  plot: ProgressPlot;
  /** Inside the margins. */
  width: number;
  height: number;
}

/** The years, or for a single season its first and last dates. */
function DateLabels({ plot: { bands, points }, width }: PlotProps): ReactElement {
  const { common } = useStrings();
  const dates = [...new Set([points[0]!.event.date, points.at(-1)!.event.date])];
  if (bands.length === 1) return <Text x={width / 2}>{dates.map(common.date).join(' – ')}</Text>;
  return (
    <>
      {bands
        .filter((band) => band.isLabelled)
        .map((band) => (
          <Text key={band.year} x={(band.left + band.width / 2) * width}>
            {band.year}
          </Text>
        ))}
    </>
  );
}

const Axes = memo(function Axes({ plot, width, height }: PlotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G fontFamily={fontFamily.figures} fontSize={LABEL_SIZE} fill={colors.inkSoft}>
      {plot.bands
        .filter((band) => band.isShaded)
        .map((band) => (
          <Rect
            key={band.year}
            x={band.left * width}
            width={band.width * width}
            height={height}
            fill={colors.raised}
          />
        ))}
      {plot.ticks.map(({ y, label }) => (
        <Fragment key={label}>
          <Line x2={width} y1={y * height} y2={y * height} stroke={colors.hairline} />
          <Text x={-8} y={y * height + 4} textAnchor="end">
            {label}
          </Text>
        </Fragment>
      ))}
      <G transform={`translate(0 ${height + 18})`} textAnchor="middle">
        <DateLabels plot={plot} width={width} height={height} />
      </G>
    </G>
  );
});

const Marks = memo(function Marks({ plot, width, height }: PlotProps): ReactElement {
  const { colors } = useTheme();
  const spots = plot.points.map((point) => ({ ...point, x: point.x * width, y: point.y * height }));
  const bests = spots.filter(({ event }) => event.isPersonalBest);
  const others = spots.filter(({ event }) => !event.isPersonalBest);
  const isCrowded = spots.length > MOST_JOINED_POINTS;
  const joined = isCrowded ? bests : spots;
  const pairs = joined.slice(1).map((spot, i): [PlotPoint, PlotPoint] => [joined[i]!, spot]);
  const inSeason = pairs.filter(([from, to]) => from.year === to.year);
  const overWinter = pairs.filter(([from, to]) => from.year !== to.year);

  return (
    <G fill="none" stroke={colors.brandInk} strokeLinecap="round" strokeLinejoin="round">
      <Path d={segmentsPath(inSeason)} strokeWidth={2} />
      <Path d={segmentsPath(overWinter)} strokeWidth={1.5} strokeDasharray="1 5" />
      <Path
        d={circlesPath(others, isCrowded ? 0.75 : 3.5)}
        fill={colors.panel}
        stroke={colors.inkSoft}
        strokeWidth={1.5}
      />
      <Path d={diamondsPath(bests, isCrowded ? 3.5 : 5.5)} fill={colors.brandInk} />
    </G>
  );
});

/** Choosing another point moves only its ring. */
export function PlotDrawing({ chosen, ...props }: PlotProps & { chosen: PlotPoint }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = props;
  return (
    <Svg width={MARGIN.left + width + MARGIN.right} height={MARGIN.top + height + MARGIN.bottom}>
      <G transform={`translate(${MARGIN.left} ${MARGIN.top})`}>
        <Axes {...props} />
        <Marks {...props} />
        <Circle
          cx={chosen.x * width}
          cy={chosen.y * height}
          r={10}
          fill="none"
          stroke={colors.ink}
          strokeWidth={1.5}
        />
      </G>
    </Svg>
  );
}
