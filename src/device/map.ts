import type { GeoPoint } from '../domain/geo';

export interface MapLine {
  points: readonly GeoPoint[];
  /** One for each point. */
  colors: readonly string[];
  width: number;
}

/** A map that only draws. The app moves it, so that what it lays on top stays in place. */
export interface NativeMapProps {
  centre: GeoPoint;
  /** Google's zoom level: at 0 the world is 256 points wide, and each level doubles that. */
  zoom: number;
  /** Later lines lie on top. */
  lines: readonly MapLine[];
  /** An edge for every line, which sets it off from the satellite picture. */
  edgeColor: string;
  /** Called once the tiles are drawn, and so perhaps never. */
  onLoaded(): void;
}
