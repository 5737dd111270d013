import type { ReactElement } from 'react';
import { LineOnMap, type LineOnMapProps } from './LineOnMap';
import { LineOnTrace, type LineOnTraceProps } from './LineOnTrace';

/** Sets a start/finish line: on a trace if there is one, else on the map around a centre. */
export function LinePicker(props: LineOnTraceProps | LineOnMapProps): ReactElement {
  if ('trace' in props) return <LineOnTrace {...props} />;
  // A new centre, such as a GPS position, brings the map back from wherever it was moved.
  return <LineOnMap key={`${props.centre.lat},${props.centre.lon}`} {...props} />;
}
