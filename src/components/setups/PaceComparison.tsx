import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { joinFacts } from '../../domain/names';
import { mismatchesOf } from '../../domain/setups/rivals';
import type { ComparedEvent } from '../../domain/setups/sheet';
import { TimeGap } from '../laps/TimeGap';
import { Banner, Button, Card, Column, Pair, Text } from '../ui';
import { LapStat } from './LapStat';

interface PaceComparisonProps {
  from: ComparedEvent;
  to: ComparedEvent;
  onOpenLaps(eventId: string): void;
}

function EventFacts({ place, carName, conditions }: ComparedEvent): ReactElement {
  const { common } = useStrings();
  const weather = conditions.map((each) => common.conditions[each]);
  return (
    <Column gap="none">
      <Text variant="label" numberOfLines={3}>
        {place}
      </Text>
      <Text variant="detail" color="inkSoft" numberOfLines={3}>
        {joinFacts(carName ?? common.noCar, ...weather)}
      </Text>
    </Column>
  );
}

function Gap({ fromMs, toMs }: Record<'fromMs' | 'toMs', number | null>): ReactElement | null {
  if (fromMs === null || toMs === null) return null;
  return <TimeGap gapMs={toMs - fromMs} />;
}

/** Two events' laps side by side, and whatever else than the setup sets them apart. */
export function PaceComparison({ from, to, onOpenLaps }: PaceComparisonProps): ReactElement {
  const { common, setups } = useStrings();
  const mismatches = mismatchesOf(from, to);

  const times = (figure: 'bestLapMs' | 'averageLapMs', label: string): ReactElement => (
    <Pair>
      <LapStat label={label} timeMs={from[figure]} isAverage={figure === 'averageLapMs'} />
      <Column gap="none">
        <LapStat label={label} timeMs={to[figure]} isAverage={figure === 'averageLapMs'} />
        {!mismatches.includes('layouts') && <Gap fromMs={from[figure]} toMs={to[figure]} />}
      </Column>
    </Pair>
  );
  const lapsButton = ({ eventId, lapCount }: ComparedEvent): ReactElement => (
    <Button
      variant="secondary"
      size="small"
      label={common.lapCount(lapCount)}
      onPress={() => onOpenLaps(eventId)}
    />
  );

  return (
    <>
      <Card>
        <Pair>
          <EventFacts {...from} />
          <EventFacts {...to} />
        </Pair>
        {times('bestLapMs', common.bestLap)}
        {times('averageLapMs', setups.compare.average)}
        <Pair>
          {lapsButton(from)}
          {lapsButton(to)}
        </Pair>
      </Card>
      {mismatches.map((mismatch) => (
        <Banner
          key={mismatch}
          tone="caution"
          title={setups.compare.mismatches[mismatch]}
          message={setups.compare.mismatchEffects[mismatch]}
        />
      ))}
    </>
  );
}
