export const progress = {
  layout: 'Layout',
  sinceFirstEvent: (gap: string): string => `${gap} s since your first event here`,

  all: 'All',
  season: 'Season',
  noMatchTitle: 'No laps match these filters',
  noMatchMessage: 'Change one of them, or clear them to see every lap here.',
  clearFilters: 'Clear filters',

  chart: 'Best lap per event',
  higherIsFaster: 'Higher is faster',
  chartLabel: 'A chart of the times listed under Seasons',
  bestSoFar: 'Best so far',
  earlierEvent: 'Earlier event',
  laterEvent: 'Later event',

  paceTrend: 'Pace trend',
  perMonth: 'per month',
  shortTrend: (days: number): string => `per month, from under ${days} days`,
  noTrend: { tooFewEvents: 'Needs 3 events', oneDate: 'All on one date' },
  seasonGain: 'On last season',
  seasonPair: (year: number, overYear: number): string => `${year} against ${overYear}`,
  noEarlierSeason: 'No earlier season',
  seconds: (figure: string): string => `${figure} s`,

  seasons: 'Seasons',
  emptyTitle: 'No laps here yet',
  emptyMessage: 'Log an event at this layout, and its best lap starts your chart.',
};
