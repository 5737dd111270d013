import { describe, expect, it } from 'vitest';
import { loopPlane } from '../../../test/laps/driving';
import { LIMITS } from '../limits';
import { TraceBuilder, type RawFix } from './TraceBuilder';

const START_MS = 36_000_000;

/** Five fixes a second apart, heading east at 30 m/s. */
function straight(changeOf: (second: number) => Partial<RawFix> | false = () => false) {
  const builder = new TraceBuilder();
  for (let second = 0; second < 5; second += 1) {
    builder.add({
      timeMs: START_MS + second * 1000,
      ...loopPlane.toGeo(second * 30, 0),
      ...changeOf(second),
    });
  }
  return builder.build()!;
}

it('counts time from the first fix, and says when that was', () => {
  const { trace, firstFixMs } = straight();

  expect([firstFixMs, ...trace.tMs]).toEqual([START_MS, 0, 1000, 2000, 3000, 4000]);
});

it('builds nothing from no fixes', () => {
  expect(new TraceBuilder().build()).toBeNull();
});

it('refuses more fixes than the limit', () => {
  const builder = new TraceBuilder();
  for (let timeMs = 0; timeMs <= LIMITS.fixes; timeMs += 1)
    builder.add({ timeMs, lat: 47, lon: 14 });

  expect(() => builder.build()).toThrow('File too large');
});

describe.each([
  ['first', 0],
  ['middle', 2],
  ['last', 4],
])('a garbled %s fix', (_, garbled) => {
  it.each([
    ['no time', { timeMs: NaN }],
    ['a time far ahead', { timeMs: START_MS * 2 }],
    ['a time far behind', { timeMs: 5 }],
    ['no position', { lon: NaN }],
    ['a position off the earth', { lat: 472 }],
    ['a position in another country', { lat: 41.2 }],
  ])('costs only itself when it has %s', (_, change) => {
    const { trace, damagedFixes } = straight((second) => second === garbled && change);

    expect(damagedFixes).toBe(1);
    expect([...trace.speedMps]).toEqual(Array(4).fill(expect.closeTo(30)));
  });
});

it.each([
  ['a 0,0 position', { lat: 0, lon: 0 }],
  ['a repeated time', { timeMs: START_MS + 1000 }],
])('leaves out %s without calling it damage', (_, change) => {
  const { trace, damagedFixes } = straight((second) => second === 2 && change);

  expect([trace.tMs.length, damagedFixes]).toEqual([4, 0]);
});

it('recovers from a clock that was wrong for the first few fixes', () => {
  const { firstFixMs, damagedFixes } = straight(
    (second) => second < 3 && { timeMs: START_MS * 2 + second * 1000 },
  );

  expect([firstFixMs, damagedFixes]).toEqual([START_MS + 3000, 3]);
});

it('keeps a second outing that starts hours later', () => {
  const { trace } = straight((second) => second > 2 && { timeMs: START_MS * 2 + second * 1000 });

  expect([...trace.speedMps]).toEqual(Array(5).fill(expect.closeTo(30)));
});

describe('channels', () => {
  it('derives speed when the channel is all zero', () => {
    expect(straight(() => ({ speedMps: 0 })).trace.speedMps[2]).toBeCloseTo(30);
  });

  it('derives only the speed that is impossible', () => {
    const { trace } = straight((second) => ({ speedMps: second === 2 ? 2900 : 29 }));

    expect([...trace.speedMps]).toEqual([29, 29, expect.closeTo(30), 29, 29]);
  });

  it('has no RPM or G when they are all zero', () => {
    const { trace } = straight(() => ({ rpm: 0, gLat: 0, gLon: 0 }));

    expect(trace).toMatchObject({ rpm: null, gLat: null, gLon: null });
  });

  it('holds RPM over fixes that lack it', () => {
    const { trace } = straight((second) => second % 2 === 0 && { rpm: 4000 + second });

    expect([...trace.rpm!]).toEqual([4000, 4000, 4002, 4002, 4004]);
  });
});
