import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PaceStats } from '../../components/laps/PaceStats';
import { ChartCard } from '../../components/progress/ChartCard';
import { FilterBar } from '../../components/progress/FilterBar';
import { PersonalBestCard } from '../../components/progress/PersonalBestCard';
import { SeasonList } from '../../components/progress/SeasonList';
import { TrendStats } from '../../components/progress/TrendStats';
import { Button, Card, EmptyState } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { isFiltered, NO_FILTERS, type DrivenEvent } from '../../domain/progress/progressFilters';
import { useProgressFigures } from '../../hooks/progress/useProgressFigures';

interface LayoutProgressProps {
  layoutId: string;
  events: readonly DrivenEvent[];
}

export function LayoutProgress({ layoutId, events }: LayoutProgressProps): ReactElement {
  const router = useRouter();
  const { common, logbook, progress, session } = useStrings();
  const { overall, shown, choices, filters, setFilters, bestCount, setBestCount } =
    useProgressFigures(events);
  const openEvent = (eventId: string): void => router.push(`/event/${eventId}`);
  // The fastest wet day so far is no personal best.
  const bestLabel = isFiltered(filters) ? progress.bestSoFar : common.personalBest;

  if (!overall) {
    return (
      <EmptyState icon="trending-up" title={progress.emptyTitle} message={progress.emptyMessage}>
        <Button
          label={logbook.home.newEvent}
          onPress={() => router.push(`/edit/event?layoutId=${layoutId}`)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <PersonalBestCard progress={overall} onOpenEvent={openEvent} />
      <FilterBar choices={choices} filters={filters} onChange={setFilters} />
      {shown ? (
        <>
          <ChartCard progress={shown} bestLabel={bestLabel} onOpenEvent={openEvent} />
          <TrendStats progress={shown} />
          <Card>
            <PaceStats pace={shown} bestCount={bestCount} onBestCountChange={setBestCount} />
          </Card>
          <Button
            variant="secondary"
            icon="git-compare-outline"
            label={session.compareLaps}
            onPress={() => router.push(`/compare?layoutId=${layoutId}`)}
          />
          <SeasonList seasons={shown.seasons} bestLabel={bestLabel} onOpenEvent={openEvent} />
        </>
      ) : (
        <EmptyState
          icon="funnel-outline"
          title={progress.noMatchTitle}
          message={progress.noMatchMessage}
        >
          <Button label={progress.clearFilters} onPress={() => setFilters(NO_FILTERS)} />
        </EmptyState>
      )}
    </>
  );
}
