import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type CursorHolder = 'finger' | 'video' | 'nobody';

/** The one place on the lap that every graph, map and video of a screen shows. */
export interface Cursor {
  /** A share of the lap's distance, from 0 to 1. */
  share: SharedValue<number>;
  heldBy: SharedValue<CursorHolder>;
}

export function useCursor(): Cursor {
  const share = useSharedValue(0);
  const heldBy = useSharedValue<CursorHolder>('nobody');
  return useMemo(() => ({ share, heldBy }), [share, heldBy]);
}

export function moveCursor(cursor: Cursor, share: number, heldBy: CursorHolder): void {
  'worklet';
  cursor.heldBy.set(heldBy);
  cursor.share.set(Math.min(1, Math.max(0, share)));
}

/** Renders its caller when the cursor changes hands, but not as it moves. */
export function useCursorHolder({ heldBy }: Cursor): CursorHolder {
  const [holder, setHolder] = useState<CursorHolder>('nobody');
  useAnimatedReaction(
    () => heldBy.get(),
    (now) => scheduleOnRN(setHolder, now),
  );
  return holder;
}

/** Where the cursor last came to rest. */
export function useRestingShare({ share, heldBy }: Cursor): number {
  const [resting, setResting] = useState(0);
  useAnimatedReaction(
    () => (heldBy.get() === 'nobody' ? share.get() : null),
    (now) => {
      if (now !== null) scheduleOnRN(setResting, now);
    },
  );
  return resting;
}
