import { expect, it } from 'vitest';
import { traceOf } from '../../../test/laps/driving';
import { dateAtTrack } from './trackDate';

const at = (lat: number, lon: number) => traceOf([{ tMs: 0, lat, lon, speedMps: 0 }]);

it('dates a morning in Japan by the track, though it is still yesterday in UTC', () => {
  expect(dateAtTrack(Date.parse('2027-05-15T08:30+09:00'), at(35.4, 138.9))).toBe('2027-05-15');
});

it('dates an evening in California by the track, though it is tomorrow in UTC', () => {
  expect(dateAtTrack(Date.parse('2027-05-15T18:00-07:00'), at(36.6, -121.8))).toBe('2027-05-15');
});
