import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import type { GeoPoint } from '../../domain/geo';
import type { MapLine, NativeMapProps } from '../map';

function toLatLng({ lat, lon }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

interface LineProps {
  line: MapLine;
  edgeColor: string;
  zIndex: number;
}

// Memoised, or each step of a pinch would send thousands of points to the native side again.
const Line = memo(function Line({ line, edgeColor, zIndex }: LineProps): ReactElement {
  const coordinates = line.points.map(toLatLng);
  return (
    <>
      <Polyline coordinates={coordinates} strokeColor={edgeColor} strokeWidth={line.width + 2} />
      <Polyline
        coordinates={coordinates}
        strokeColors={[...line.colors]}
        strokeWidth={line.width}
        zIndex={zIndex}
      />
    </>
  );
});

export function GoogleMap({
  centre,
  zoom,
  lines,
  edgeColor,
  onLoaded,
}: NativeMapProps): ReactElement {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      mapType="hybrid"
      camera={{ center: toLatLng(centre), zoom, heading: 0, pitch: 0 }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapLoaded={() => onLoaded()}
      style={StyleSheet.absoluteFill}
    >
      {lines.map((line, index) => (
        <Line key={index} line={line} edgeColor={edgeColor} zIndex={index + 1} />
      ))}
    </MapView>
  );
}
