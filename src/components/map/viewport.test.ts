import { expect, it } from 'vitest';
import { loopPlane } from '../../../test/laps/driving';
import {
  cameraHolding,
  cameraShowing,
  googleZoomOf,
  roundUpToStep,
  toGeo,
  toScreen,
} from './viewport';

const size = { width: 400, height: 200 };
const [southWest, northEast] = [loopPlane.toGeo(0, 0), loopPlane.toGeo(800, 800)];
const viewport = { ...cameraShowing([southWest, northEast], size), ...size };
const near = (x: number, y: number) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

it('fits a circuit inside the frame, north up and unstretched', () => {
  expect(toScreen(viewport, southWest)).toEqual(near(120, 180));
  expect(toScreen(viewport, northEast)).toEqual(near(280, 20));
});

it('finds the place under a tap', () => {
  expect(toScreen(viewport, toGeo(viewport, { x: 33, y: 150 }))).toEqual(near(33, 150));
});

it('keeps a place under the finger that drags it', () => {
  const camera = cameraHolding(viewport, northEast, { x: 50, y: 70 });

  expect(toScreen({ ...camera, ...size }, northEast)).toEqual(near(50, 70));
});

it('asks Google for the same scale as its own', () => {
  // Web Mercator shows 2.39 m a point at zoom 15 and 60° north.
  expect(googleZoomOf({ centre: { lat: 60, lon: 10 }, metresPerPoint: 2.39 })).toBeCloseTo(15, 2);
});

it('rounds the scale up to a figure that is easy to read', () => {
  expect([13, 200, 201, 730].map(roundUpToStep)).toEqual([20, 200, 500, 1000]);
});
