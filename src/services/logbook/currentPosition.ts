import type { Device } from '../../device/Device';
import type { GpsFix } from '../../device/recording';
import type { GeoPoint } from '../../domain/geo';
import { askForLocation, blockerOf } from '../recording/access';

/** Half the width of a timing line, so that a car still crosses a line set this far off. */
export const LINE_ACCURACY_M = 25;
const PATIENCE_MS = 20_000;

export type PositionProblem = 'notAllowed' | 'noFix';

/** Where the phone is now, to within `worstAccuracyM`. */
export async function currentPosition(
  { gps, clock }: Pick<Device, 'gps' | 'clock'>,
  worstAccuracyM: number,
): Promise<GeoPoint | PositionProblem> {
  await askForLocation(gps);
  if (blockerOf(await gps.access())) return 'notAllowed';

  let onFix: (fix: GpsFix) => void;
  const position = new Promise<GeoPoint | PositionProblem>((resolve) => {
    const cancelTimeout = clock.after(PATIENCE_MS, () => resolve('noFix'));
    let fixCount = 0;
    onFix = ({ lat, lon, accuracyM }) => {
      fixCount += 1;
      // The first fix can be one that the phone kept from somewhere else.
      if (fixCount === 1 || (accuracyM ?? 0) > worstAccuracyM) return;
      cancelTimeout();
      resolve({ lat, lon });
    };
  });
  const stopWatching = await gps.watch((fix) => onFix(fix));
  return position.finally(stopWatching);
}
