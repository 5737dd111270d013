import type { Setup } from '../../src/domain/rows';
import type { Sheet } from '../../src/domain/setups/sheet';
import type { DiaryEntry } from './diary';
import { GR86, MX5 } from './ids';

export type DemoSheet = Partial<Sheet>;

interface Tune {
  carId: string;
  /** The season, from 0, and the `MM-DD` from which the car ran it. */
  from: [season: number, on: string];
  coldPsi: number;
  frontCamber: number;
  /** The standard dampers have no adjusters. */
  clicks?: number;
  wing?: string;
}

/** Oldest first. */
const TUNES: Tune[] = [
  { carId: MX5, from: [0, '01-01'], coldPsi: 29, frontCamber: -0.8 },
  { carId: MX5, from: [0, '08-31'], coldPsi: 27, frontCamber: -1.4 },
  { carId: MX5, from: [1, '01-01'], coldPsi: 26.5, frontCamber: -2.4, clicks: 8 },
  { carId: MX5, from: [1, '05-24'], coldPsi: 26, frontCamber: -2.4, clicks: 11 },
  { carId: GR86, from: [1, '01-01'], coldPsi: 31, frontCamber: -0.5 },
  { carId: GR86, from: [1, '09-20'], coldPsi: 29, frontCamber: -2 },
  { carId: GR86, from: [2, '01-01'], coldPsi: 28.5, frontCamber: -2.5, clicks: 9 },
  { carId: GR86, from: [2, '05-23'], coldPsi: 28.5, frontCamber: -3.2, clicks: 9 },
  { carId: GR86, from: [2, '06-21'], coldPsi: 26.5, frontCamber: -3.2, clicks: 10 },
  { carId: GR86, from: [2, '09-19'], coldPsi: 26.5, frontCamber: -3.2, clicks: 12, wing: '4°' },
  { carId: GR86, from: [2, '10-24'], coldPsi: 27.5, frontCamber: -3.2, clicks: 12, wing: '6°' },
];

function onAxles(front: number, rear: number): Setup['pressures']['cold'] {
  return { frontLeft: front, frontRight: front, rearLeft: rear, rearRight: rear };
}

/** The car's tune on that day, softened if it rained. */
export function sheetFor(day: DiaryEntry & { season: number }): DemoSheet {
  const { coldPsi, frontCamber, clicks, wing } = TUNES.findLast(
    ({ carId, from: [season, on] }) =>
      carId === day.carId && (season < day.season || (season === day.season && on <= day.on)),
  )!;
  const risePsi = day.weather ? 3 : 6;
  const front = clicks && (day.weather ? clicks - 4 : clicks);

  return {
    pressures: {
      cold: onAxles(coldPsi, coldPsi + 0.5),
      hot: onAxles(coldPsi + risePsi + 1, coldPsi + risePsi),
    },
    alignment: {
      camber: onAxles(frontCamber, clicks ? -2 : -1.2),
      toe: { front: 0, rear: 0.1 },
      caster: day.carId === MX5 ? 7.5 : 5.9,
    },
    dampers: front
      ? { bump: { front, rear: front - 2 }, rebound: { front: front + 2, rear: front } }
      : undefined,
    wing,
    extras: [{ key: 'Fuel', value: day.season === 0 ? 'Full tank' : 'Half a tank' }],
  };
}
