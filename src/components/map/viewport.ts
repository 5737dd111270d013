import { extent } from 'simple-statistics';
import { metresPerDegreeLon, planeAround, type GeoPoint } from '../../domain/geo';

const MARGIN_SHARE = 0.1;
/** A lone point, or a car that never left the paddock, is shown with this much around it. */
const LEAST_SPAN_M = 200;
const WORLD_POINTS_AT_ZOOM_0 = 256;

export interface Size {
  width: number;
  height: number;
}

/** A place in the map's frame, from its top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Camera {
  centre: GeoPoint;
  metresPerPoint: number;
}

/** What a map shows. North is always up. */
export type Viewport = Camera & Size;

export function cameraShowing(points: readonly GeoPoint[], { width, height }: Size): Camera {
  const [south, north] = extent(points.map((point) => point.lat));
  const [west, east] = extent(points.map((point) => point.lon));
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const plane = planeAround(centre);
  const margin = MARGIN_SHARE * Math.min(width, height);
  const metresPerPoint = Math.max(
    Math.max(LEAST_SPAN_M, 2 * plane.x(east)) / (width - 2 * margin),
    (2 * plane.y(north)) / (height - 2 * margin),
  );
  return { centre, metresPerPoint };
}

export function toScreen(viewport: Viewport, point: GeoPoint): ScreenPoint {
  const plane = planeAround(viewport.centre);
  return {
    x: viewport.width / 2 + plane.x(point.lon) / viewport.metresPerPoint,
    y: viewport.height / 2 - plane.y(point.lat) / viewport.metresPerPoint,
  };
}

export function toGeo(viewport: Viewport, { x, y }: ScreenPoint): GeoPoint {
  return planeAround(viewport.centre).toGeo(
    (x - viewport.width / 2) * viewport.metresPerPoint,
    (viewport.height / 2 - y) * viewport.metresPerPoint,
  );
}

/** The camera that holds a place under a finger. */
export function cameraHolding(viewport: Viewport, place: GeoPoint, finger: ScreenPoint): Camera {
  const opposite = { x: viewport.width - finger.x, y: viewport.height - finger.y };
  const centre = toGeo({ ...viewport, centre: place }, opposite);
  return { centre, metresPerPoint: viewport.metresPerPoint };
}

export function googleZoomOf({ centre, metresPerPoint }: Camera): number {
  const worldPoints = (360 * metresPerDegreeLon(centre.lat)) / metresPerPoint;
  return Math.log2(worldPoints / WORLD_POINTS_AT_ZOOM_0);
}

/** The first of 1, 2, 5, 10, 20, 50… that is at least `value`. */
export function roundUpToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return [1, 2, 5].map((step) => step * power).find((step) => step >= value) ?? 10 * power;
}
