import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { GeoPoint } from '../../domain/geo';
import { lineAcrossTrace } from '../../domain/laps/lineAcrossTrace';
import { centreOf, type TimingLine } from '../../domain/laps/timingLine';
import { positionAt } from '../../domain/traces/measures';
import { durationMsOf, type Trace } from '../../domain/traces/trace';
import { Button, Column, Row, Text } from '../ui';
import { LineHandle } from './LineHandle';
import { MapFrame, type MapProps } from './MapFrame';
import { useDrawnPaths } from './useDrawnPaths';

const NUDGE_M = 10;

export interface LineOnTraceProps extends MapProps {
  trace: Trace;
  onChange(line: TimingLine): void;
}

/** Wherever the line is put, it squares itself to the car's path. */
export function LineOnTrace({ trace, onChange, ...frame }: LineOnTraceProps): ReactElement {
  const { map } = useStrings();
  const paths = useDrawnPaths(useMemo(() => [trace], [trace]));
  const centre = frame.line ? centreOf(frame.line) : null;

  function moveTo(point: GeoPoint, furtherOnM = 0): void {
    const line = lineAcrossTrace(trace, point, furtherOnM);
    if (line) onChange(line);
  }

  function nudge(furtherOnM: number): void {
    moveTo(centre ?? positionAt(trace, durationMsOf(trace) / 2), furtherOnM);
  }

  const button = { variant: 'secondary', size: 'small', style: styles.nudge } as const;
  return (
    <Column>
      <Text variant="detail" color="inkSoft">
        {centre ? map.moveOnTrace : map.placeOnTrace}
      </Text>
      <MapFrame
        {...frame}
        paths={paths}
        focus={() => centre}
        onTap={moveTo}
        accessibility={{ 'aria-label': map.lineOnTrace }}
      >
        {(viewport) => centre && <LineHandle viewport={viewport} point={centre} onDrag={moveTo} />}
      </MapFrame>
      <Row>
        <Button {...button} icon="play-back" label={map.earlier} onPress={() => nudge(-NUDGE_M)} />
        <Button {...button} icon="play-forward" label={map.later} onPress={() => nudge(NUDGE_M)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  nudge: { flex: 1 },
});
