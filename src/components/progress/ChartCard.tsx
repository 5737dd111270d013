import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import type { Progress } from '../../domain/progress/progress';
import type { ShownEvent } from '../../domain/progress/progressFilters';
import { plotOf } from '../../domain/progress/progressPlot';
import { space } from '../../theme';
import { Column, Row, RowGroup, StepButton, Text } from '../ui';
import { BestMark } from './BestMark';
import { EventLine, type EventLinks } from './EventLine';
import { TouchPlot } from './TouchPlot';

interface ChartCardProps extends EventLinks {
  progress: Progress<ShownEvent>;
}

/** The chart over a row that opens the chosen event, which at first is the latest. */
export function ChartCard({ progress, ...links }: ChartCardProps): ReactElement {
  const { progress: strings } = useStrings();
  const plot = useMemo(() => plotOf(progress), [progress]);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = plot.points.find(({ event }) => event.id === chosenId) ?? plot.points.at(-1)!;
  const index = plot.points.indexOf(chosen);

  return (
    <RowGroup>
      <Column gap="none" style={styles.chart}>
        <Row gap="none">
          <Column gap="hair" grows>
            <Text role="heading" variant="strong">
              {strings.chart}
            </Text>
            <Row wraps>
              <Text variant="caption" color="inkSoft">
                {strings.higherIsFaster}
              </Text>
              <BestMark label={links.bestLabel} />
            </Row>
          </Column>
          <StepButton
            icon="chevron-back"
            label={strings.earlierEvent}
            to={plot.points[index - 1]?.event.id}
            onStep={setChosenId}
          />
          <StepButton
            icon="chevron-forward"
            label={strings.laterEvent}
            to={plot.points[index + 1]?.event.id}
            onStep={setChosenId}
          />
        </Row>
        <TouchPlot plot={plot} chosen={chosen} onChoose={setChosenId} />
      </Column>
      <Column aria-live="polite">
        <EventLine event={chosen.event} {...links} />
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chart: { padding: space.tight, paddingLeft: space.base },
});
