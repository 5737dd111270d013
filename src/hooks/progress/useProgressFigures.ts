import { useMemo, useState } from 'react';
import type { Progress } from '../../domain/progress/progress';
import {
  filterChoicesOf,
  filteredProgressOf,
  isFiltered,
  NO_FILTERS,
  type DrivenEvent,
  type FilterChoices,
  type ProgressFilters,
  type ShownEvent,
} from '../../domain/progress/progressFilters';
import { BEST_COUNT } from '../../domain/progress/stats';

interface ProgressFigures {
  /** Over every lap at the layout. Null if there is none. */
  overall: Progress<ShownEvent> | null;
  /** Over the laps that the filters show. */
  shown: Progress<ShownEvent> | null;
  choices: FilterChoices;
  filters: ProgressFilters;
  setFilters(filters: ProgressFilters): void;
  bestCount: number;
  setBestCount(count: number): void;
}

export function useProgressFigures(events: readonly DrivenEvent[]): ProgressFigures {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [bestCount, setBestCount] = useState<number>(BEST_COUNT.initial);
  const choices = useMemo(() => filterChoicesOf(events), [events]);
  const overall = useMemo(
    () => filteredProgressOf(events, NO_FILTERS, bestCount),
    [events, bestCount],
  );
  const shown = useMemo(
    () => (isFiltered(filters) ? filteredProgressOf(events, filters, bestCount) : overall),
    [events, filters, bestCount, overall],
  );
  return { overall, shown, choices, filters, setFilters, bestCount, setBestCount };
}
