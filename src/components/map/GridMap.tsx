import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapLine } from '../../device/map';
import { planeAround, type GeoPoint } from '../../domain/geo';
import { DISTANCE_UNITS, type UnitSystem } from '../../domain/units';
import { space } from '../../theme';
import { Text } from '../ui';
import { roundUpToStep, toScreen, type ScreenPoint, type Size, type Viewport } from './viewport';

const LEAST_CELL_POINTS = 44;
/** Outlines are in whole decimetres, which print much faster than fractions. */
const UNITS_PER_METRE = 10;

interface Outline {
  color: string;
  width: number;
  d: string;
}

/** One outline for each of a line's colours. They hold at any zoom, so they are made once. */
function outlinesOf({ points, colors, width }: MapLine, origin: GeoPoint): Outline[] {
  const plane = planeAround(origin);
  const inUnits = (metres: number): number => Math.round(metres * UNITS_PER_METRE);
  const spots = points.map(({ lat, lon }) => `${inUnits(plane.x(lon))} ${inUnits(-plane.y(lat))}`);
  const commands = new Map([...new Set(colors)].map((color) => [color, [] as string[]]));
  for (let i = 1; i < spots.length; i += 1) {
    const continuesRun = i > 1 && colors[i] === colors[i - 1];
    commands.get(colors[i]!)!.push(continuesRun ? `L${spots[i]}` : `M${spots[i - 1]}L${spots[i]}`);
  }
  return Array.from(commands, ([color, steps]) => ({ color, width, d: steps.join('') }));
}

function gridThrough({ x, y }: ScreenPoint, cell: number, { width, height }: Size): string {
  const commands: string[] = [];
  for (let left = x % cell; left < width; left += cell) commands.push(`M${left} 0V${height}`);
  for (let top = y % cell; top < height; top += cell) commands.push(`M0 ${top}H${width}`);
  return commands.join('');
}

export interface GridMapProps {
  viewport: Viewport;
  lines: readonly MapLine[];
  /** A fixed place on the ground, which the grid runs through. */
  origin: GeoPoint;
  units: UnitSystem;
}

/** Lines on squared paper, with a scale. It needs no key and no signal. */
export function GridMap({ viewport, lines, origin, units }: GridMapProps): ReactElement {
  const { colors } = useTheme();
  const outlines = useMemo(
    () => lines.flatMap((line) => outlinesOf(line, origin)),
    [lines, origin],
  );
  const { symbol, perStored } = DISTANCE_UNITS[units];
  const cellLength = roundUpToStep(LEAST_CELL_POINTS * viewport.metresPerPoint * perStored);
  const cellPoints = cellLength / perStored / viewport.metresPerPoint;
  const unitsPerPoint = viewport.metresPerPoint * UNITS_PER_METRE;
  const at = toScreen(viewport, origin);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.panel }]}>
      <Svg width={viewport.width} height={viewport.height}>
        <Path d={gridThrough(at, cellPoints, viewport)} stroke={colors.hairline} opacity={0.6} />
        <G transform={`translate(${at.x} ${at.y}) scale(${1 / unitsPerPoint})`}>
          {outlines.map(({ color, width, d }, index) => (
            <Path
              key={index}
              d={d}
              fill="none"
              stroke={color}
              strokeWidth={width * unitsPerPoint}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </G>
      </Svg>
      <View style={styles.scale}>
        <Text variant="caption" color="inkSoft">{`${cellLength} ${symbol}`}</Text>
        <View style={[styles.scaleBar, { width: cellPoints, borderColor: colors.inkSoft }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: space.tight, bottom: space.tight },
  scaleBar: { height: space.hair, borderWidth: 1, borderTopWidth: 0 },
});
