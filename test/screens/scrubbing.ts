import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { AXIS_WIDTH } from '../../src/components/charts/LapPlot';

const PLOT_WIDTH = 300;
const FEW_FRAMES_MS = 80;

/** Does something, and lets the UI thread's stand-in draw the frames that follow. */
export function withFrames(action: () => unknown, durationMs = FEW_FRAMES_MS) {
  return act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Starts a drag on the graph with this label. Places are shares of the lap, from 0 to 1. */
export async function putFingerOn(label: string) {
  const layout = { width: AXIS_WIDTH + PLOT_WIDTH };
  await fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout } });
  const drag = createGestureController(label);
  await withFrames(() => {
    drag.begin({ x: AXIS_WIDTH });
    drag.activate({ x: AXIS_WIDTH });
  });
  return {
    moveTo: (share: number) =>
      withFrames(() => drag.update({ x: AXIS_WIDTH + share * PLOT_WIDTH })),
    lift: () => withFrames(() => drag.end()),
  };
}

export async function dragCursor(label: string, share: number) {
  const finger = await putFingerOn(label);
  await finger.moveTo(share);
  await finger.lift();
}
