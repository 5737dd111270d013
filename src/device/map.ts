import type { GeoPoint } from '../domain/geo';

export interface NativeMapProps {
  path: readonly GeoPoint[];
}
