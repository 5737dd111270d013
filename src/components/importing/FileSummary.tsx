import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, type ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import type { ChosenLap } from '../../domain/laps/carryChoices';
import { rateHzOf } from '../../domain/traces/measures';
import { durationMsOf } from '../../domain/traces/trace';
import type { Recording } from '../../telemetry/recording';
import { LapFigures } from '../timing/LapPreview';
import { Card, Chip, Row, Text } from '../ui';

interface FileSummaryProps {
  fileNames: readonly string[];
  recording: Recording;
  laps: readonly ChosenLap[];
}

export function FileSummary({ fileNames, recording, laps }: FileSummaryProps): ReactElement {
  const { common, importing, logbook } = useStrings();
  const { trace, source, statedRateHz, chapters } = recording;
  const rateHz = useMemo(() => statedRateHz ?? rateHzOf(trace), [statedRateHz, trace]);
  const minutes = Math.ceil(durationMsOf(trace) / millisecondsInMinute);

  return (
    <Card>
      <Text variant="label" color="inkSoft" numberOfLines={1}>
        {fileNames.join(', ')}
      </Text>
      <LapFigures laps={laps} />
      <Row wraps gap="hair">
        <Chip label={common.timedWith(common.sources[source], rateHz)} />
        <Chip label={logbook.event.minutes(minutes)} />
        {trace.rpm && <Chip label={importing.rpm} />}
        {chapters.length > 1 && <Chip label={importing.chapterCount(chapters.length)} />}
      </Row>
    </Card>
  );
}
