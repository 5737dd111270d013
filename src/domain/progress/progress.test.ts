import { describe, expect, it } from 'vitest';
import { progressOf } from './progress';

function day(date: string, ...lapSeconds: number[]) {
  return { date, lapTimesMs: lapSeconds.map((seconds) => seconds * 1000) };
}

it('is null when no event has a lap', () => {
  expect(progressOf([day('2026-05-01')])).toBeNull();
});

it('lists the best lap of each event with laps, oldest first', () => {
  const { events } = progressOf([
    day('2026-06-01', 99, 98),
    day('2026-05-15'),
    day('2026-05-01', 100),
  ])!;

  expect(events.map((event) => event.bestLapMs)).toEqual([100_000, 98_000]);
});

it("keeps the caller's own fields on each event", () => {
  expect(progressOf([{ ...day('2026-05-01', 100), id: 'may' }])!.best.id).toBe('may');
});

it('marks a personal best only where every earlier event is beaten', () => {
  const days = [100, 102, 100, 99].map((seconds, n) => day(`2026-05-0${n + 1}`, seconds));

  const { events } = progressOf(days)!;

  expect(events.map((event) => event.isPersonalBest)).toEqual([true, false, false, true]);
});

it('marks only the faster of two events on one date', () => {
  const { events } = progressOf([day('2026-05-01', 101), day('2026-05-01', 100)])!;

  expect(events.filter((event) => event.isPersonalBest)).toMatchObject([{ bestLapMs: 100_000 }]);
});

it('takes best-N and consistency over the laps of all the events', () => {
  const progress = progressOf([day('2026-05-01', 104, 100), day('2026-06-01', 103, 101, 102)], 3);

  expect(progress).toMatchObject({
    lapCount: 5,
    bestAverageMs: 101_000,
    consistencyPercent: expect.closeTo(1.386, 3),
  });
});

describe('seasons', () => {
  it('end on 31 December', () => {
    const { seasons } = progressOf([day('2025-12-31', 100), day('2026-01-01', 101)])!;

    expect(seasons.map(({ year }) => year)).toEqual([2025, 2026]);
  });

  it('show no gain in the first one', () => {
    expect(
      progressOf([day('2026-05-01', 102), day('2026-06-01', 100)])!.gainOnLastSeason,
    ).toBeNull();
  });

  it('measure the gain on the last one driven, not on the best one', () => {
    const progress = progressOf([
      day('2023-05-01', 99),
      day('2024-05-01', 103),
      day('2026-05-01', 101),
    ])!;

    expect(progress.gainOnLastSeason).toEqual({ overYear: 2024, gapMs: -2000 });
  });
});

describe('the pace trend', () => {
  function gainingASecondOn(...dates: string[]) {
    return progressOf(dates.map((date, n) => day(date, 100 - n)))!.paceTrend;
  }

  it('is in seconds a month', () => {
    expect(gainingASecondOn('2026-05-01', '2026-05-16', '2026-05-31')).toEqual({
      kind: 'slope',
      secondsPerMonth: expect.closeTo(-30.4375 / 15),
      isShortSpan: false,
    });
  });

  it('says when it rests on under 30 days', () => {
    const trend = gainingASecondOn('2026-05-01', '2026-05-16', '2026-05-30');

    expect(trend).toMatchObject({ isShortSpan: true });
  });

  it('needs three events', () => {
    expect(gainingASecondOn('2026-05-01', '2026-09-01').kind).toBe('tooFewEvents');
  });

  it('needs more than one date', () => {
    expect(gainingASecondOn('2026-05-01', '2026-05-01', '2026-05-01').kind).toBe('oneDate');
  });
});
