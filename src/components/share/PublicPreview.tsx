import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage, useStrings } from '../../contexts/LanguageContext';
import { formatLapTime, formatSeconds } from '../../domain/laps/lapTime';
import { joinFacts, placeName } from '../../domain/names';
import type { Season } from '../../domain/progress/progress';
import type { PublicLayout, PublicStats } from '../../domain/progress/publicStats';
import { BEST_COUNT, formatConsistency } from '../../domain/progress/stats';
import { space } from '../../theme';
import { TimeGap } from '../laps/TimeGap';
import { Card, Column, Divider, Row, Stat, Text } from '../ui';
import { BestLapPlot } from './BestLapPlot';

const TOTALS = ['tracks', 'events', 'laps', 'seasons'] as const;

function SeasonRow({ season }: { season: Season }): ReactElement {
  const { logbook } = useStrings();
  const { year, events, gain, bestLapMs } = season;
  return (
    <Row accessible wraps>
      <Text variant="label">{year}</Text>
      <Text variant="detail" color="inkSoft" style={styles.eventCount}>
        {logbook.tracks.eventCount(events.length)}
      </Text>
      {gain && <TimeGap gapMs={gain.gapMs} />}
      <Text variant="figureSmall">{formatLapTime(bestLapMs)}</Text>
    </Row>
  );
}

function LayoutCard({ layout }: { layout: PublicLayout }): ReactElement {
  const { session, common } = useStrings();
  const { best, bestAverageMs, consistencyPercent } = layout;
  return (
    <Card>
      <Text variant="lead" numberOfLines={2}>
        {placeName(layout.trackName, layout.layoutName)}
      </Text>
      <Stat
        size="large"
        color="brandInk"
        value={formatLapTime(best.bestLapMs)}
        label={joinFacts(common.bestLap, common.date(best.date))}
      />
      {layout.events.length > 1 && <BestLapPlot progress={layout} />}
      <Row wraps>
        <Stat
          value={bestAverageMs === null ? common.none : formatLapTime(bestAverageMs)}
          label={session.bestAverage(BEST_COUNT.initial)}
          note={
            bestAverageMs === null
              ? session.needsLaps(BEST_COUNT.initial)
              : formatSeconds(bestAverageMs)
          }
        />
        <Stat
          value={consistencyPercent === null ? common.none : formatConsistency(consistencyPercent)}
          label={session.consistency}
          note={session.validLapCount(layout.lapCount)}
        />
      </Row>
      <Divider />
      {layout.seasons.map((season) => <SeasonRow key={season.year} season={season} />).reverse()}
    </Card>
  );
}

interface PublicPreviewProps {
  displayName: string;
  stats: PublicStats;
}

export function PublicPreview({ displayName, stats }: PublicPreviewProps): ReactElement {
  const { share } = useStrings();
  const language = useLanguage();
  const hasLaps = stats.layouts.length > 0;
  return (
    <>
      <Card style={styles.head}>
        <Column gap="none">
          <Text variant="title" numberOfLines={3}>
            {displayName || share.unnamedDriver}
          </Text>
          <Text color="inkSoft">{hasLaps ? share.lead : share.noLaps}</Text>
        </Column>
        {hasLaps && (
          <Row wraps>
            {TOTALS.map((total) => (
              <Stat
                key={total}
                value={stats.totals[total].toLocaleString(language)}
                label={share.totals[total]}
              />
            ))}
          </Row>
        )}
      </Card>
      {stats.layouts.map((layout) => (
        <LayoutCard key={layout.best.layoutId} layout={layout} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.base },
  eventCount: { flexGrow: 1 },
});
