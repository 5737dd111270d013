import { useMemo, useRef, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import type { GeoPoint } from '../../domain/geo';
import { WITHIN_SLOP } from '../ui';
import {
  cameraHolding,
  cameraShowing,
  toGeo,
  type Camera,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

const CLOSEST_METRES_PER_POINT = 0.2;
/** Wide enough to find a circuit from home. */
const ROAMING_METRES_PER_POINT = 2000;

interface MovableViewport {
  viewport: Viewport;
  gesture: ComposedGesture;
  zoomBy(factor: number, centre: GeoPoint): void;
}

/** Starts with every point in view. Unless it may roam, zooming out returns to that view. */
export function useViewport(
  points: readonly GeoPoint[],
  size: Size,
  mayRoam: boolean,
): MovableViewport {
  const whole = useMemo(() => cameraShowing(points, size), [points, size]);
  const [moved, setMoved] = useState<Camera | null>(null);
  const viewport = { ...(moved ?? whole), ...size };
  const grip = useRef({ place: whole.centre, metresPerPoint: whole.metresPerPoint });

  function hold(place: GeoPoint, finger: ScreenPoint, wantedScale: number): void {
    const widest = mayRoam ? ROAMING_METRES_PER_POINT : whole.metresPerPoint;
    const metresPerPoint = Math.min(widest, Math.max(CLOSEST_METRES_PER_POINT, wantedScale));
    const showsWhole = !mayRoam && metresPerPoint === widest;
    setMoved(showsWhole ? null : cameraHolding({ ...viewport, metresPerPoint }, place, finger));
  }

  function gripAt(finger: ScreenPoint): void {
    grip.current = { place: toGeo(viewport, finger), metresPerPoint: viewport.metresPerPoint };
  }

  const drag = usePanGesture({
    runOnJS: true,
    enabled: mayRoam || moved !== null,
    maxPointers: 1,
    activeOffsetX: WITHIN_SLOP,
    failOffsetY: WITHIN_SLOP,
    onActivate: (finger) => gripAt(finger),
    onUpdate: (finger) => hold(grip.current.place, finger, grip.current.metresPerPoint),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onActivate: ({ focalX, focalY }) => gripAt({ x: focalX, y: focalY }),
    onUpdate: ({ focalX, focalY, scale, numberOfPointers }) => {
      // As one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      hold(grip.current.place, { x: focalX, y: focalY }, grip.current.metresPerPoint / scale);
    },
  });

  return {
    viewport,
    gesture: useSimultaneousGestures(drag, pinch),
    zoomBy: (factor, centre) =>
      hold(centre, { x: size.width / 2, y: size.height / 2 }, viewport.metresPerPoint / factor),
  };
}
