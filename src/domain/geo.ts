export interface GeoPoint {
  lat: number;
  lon: number;
}

/** Metres east (x) and north (y) of an origin. Over one circuit the earth is flat enough. */
export interface LocalPlane {
  x(lon: number): number;
  y(lat: number): number;
  toGeo(x: number, y: number): GeoPoint;
}

export const METRES_PER_DEGREE_LAT = 111_195;

export function metresPerDegreeLon(lat: number): number {
  return METRES_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
}

export function planeAround(origin: GeoPoint): LocalPlane {
  const lonScale = metresPerDegreeLon(origin.lat);
  return {
    x: (lon) => (lon - origin.lon) * lonScale,
    y: (lat) => (lat - origin.lat) * METRES_PER_DEGREE_LAT,
    toGeo: (x, y) => ({
      lat: origin.lat + y / METRES_PER_DEGREE_LAT,
      lon: origin.lon + x / lonScale,
    }),
  };
}

export function distanceM(from: GeoPoint, to: GeoPoint): number {
  return Math.hypot(
    (to.lon - from.lon) * metresPerDegreeLon((from.lat + to.lat) / 2),
    (to.lat - from.lat) * METRES_PER_DEGREE_LAT,
  );
}
