import { expect, it } from 'vitest';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { analysisOf } from '../../../test/laps/analysedLaps';
import { flyingLap } from '../../../test/laps/circuitLaps';
import { distanceM } from '../geo';
import { type LapAnalysis, sectorEndShares } from './analyseLaps';
import { valueAt } from './cursor';

function placeAt({ laps: [lap] }: LapAnalysis, share: number) {
  return { lat: valueAt(lap!.lat, share), lon: valueAt(lap!.lon, share) };
}

const guideLap = flyingLap({ pace: 0.9 });
const dry = analysisOf([flyingLap()], guideLap);
const wet = analysisOf([flyingLap({ pace: 0.6, rateHz: 1, noiseM: 2 })], guideLap);

it('gives a corner the same number and place whichever lap is the reference', () => {
  const apexesOf = (of: LapAnalysis) =>
    of.corners.map(({ apexM }) => placeAt(of, apexM / of.lengthM));

  const apartM = apexesOf(wet).map((apex, i) => distanceM(apex, apexesOf(dry)[i]!));

  expect(apartM).toHaveLength(CIRCUITS[0].cornerCount);
  expect(Math.max(...apartM)).toBeLessThan(10);
});

it('ends the sectors at the same places whichever lap is the reference', () => {
  const endsOf = (of: LapAnalysis) => sectorEndShares(of)!.map((share) => placeAt(of, share));

  const apartM = endsOf(wet).map((end, i) => distanceM(end, endsOf(dry)[i]!));

  expect(Math.max(...apartM)).toBeLessThan(10);
});

it.each(CIRCUITS)(
  'names the corner that lost 0.5 s at $name, by a slower day’s guide',
  (circuit) => {
    const firstDay = flyingLap({ circuit, pace: 0.85 });
    const reference = flyingLap({ circuit });

    for (let corner = 1; corner <= circuit.cornerCount; corner += 1) {
      const lap = flyingLap({ circuit, mistakes: [{ lap: 1, corner, lossMs: 500 }] });
      const [worst] = analysisOf([reference, lap], firstDay).laps[1]!.losses;
      expect(worst!.corner.number).toBe(corner);
      expect(Math.abs(worst!.lostMs - 500)).toBeLessThan(100);
    }
  },
);

it('numbers no corners on an out-lap', () => {
  const outLap = { trace: guideLap.trace, startMs: 0, timeMs: guideLap.startMs };

  expect(analysisOf([outLap], guideLap).corners).toEqual([]);
});
