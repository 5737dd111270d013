import { type GeoPoint, type LocalPlane, planeAround } from '../../src/domain/geo';
import type { TimingLine } from '../../src/domain/laps/timingLine';
import { type Bend, buildRoad, type Road } from './road';

export interface Circuit {
  name: string;
  layoutName: string;
  line: Extract<TimingLine, { kind: 'ends' }>;
  lengthM: number;
  cornerCount: number;
  plane: LocalPlane;
  road: Road;
}

/** Every main straight runs east through `centre`. */
function circuit(name: string, layoutName: string, centre: GeoPoint, bends: Bend[]): Circuit {
  const plane = planeAround(centre);
  const road = buildRoad(bends);
  return {
    name,
    layoutName,
    line: { kind: 'ends', ends: [plane.toGeo(0, -10), plane.toGeo(0, 10)] },
    lengthM: road.lengthM,
    cornerCount: bends.length,
    plane,
    road,
  };
}

/** Three invented circuits: clockwise, anticlockwise with a hairpin, and a figure of eight. */
export const CIRCUITS = [
  circuit('Heron Vale', 'Grand Prix', { lat: 52.61, lon: -0.21 }, [
    [400, 0, 45],
    [320, -220, 80],
    [520, -410, 35],
    [180, -500, 110],
    [40, -250, 55],
    [-200, -380, 75],
    [-430, -230, 90],
    [-340, 0, 50],
  ]),
  circuit('Copper Mesa Raceway', 'Full Course', { lat: 38.32, lon: -117.61 }, [
    [660, 0, 24],
    [290, 170, 70],
    [470, 430, 60],
    [200, 580, 120],
    [-20, 320, 65],
    [-260, 520, 90],
    [-700, 430, 85],
    [-690, 190, 55],
    [-480, 170, 45],
    [-440, 0, 40],
  ]),
  circuit('Kasumi Ridge', 'Crossover', { lat: 36.92, lon: 140.46 }, [
    [330, 0, 55],
    [370, -200, 35],
    [60, -140, 100],
    [-300, -470, 45],
    [-80, -610, 60],
    [30, -430, 50],
    [-390, -200, 70],
    [-330, 0, 40],
  ]),
] as const;
