import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { analysisOf } from '../../../test/laps/analysedLaps';
import { timedLaps } from '../../../test/laps/circuitLaps';
import { driveLaps, startFinish } from '../../../test/laps/driving';
import { dragCursor, putFingerOn } from '../../../test/screens/scrubbing';
import { useChannels } from './channels';
import { useCursor } from './cursor';
import { LapGraph } from './LapGraph';

const fiveSecondsApart = analysisOf(timedLaps(driveLaps([90, 95], { rateHz: 10 }), startFinish));

function DeltaGraph({ onRender = () => {} }) {
  const props = { cursor: useCursor(), channel: useChannels('metric').delta };
  return (
    <GestureHandlerRootView>
      <Profiler id="graph" onRender={onRender}>
        <LapGraph {...props} analysis={fiveSecondsApart} units="metric" height={100} />
      </Profiler>
    </GestureHandlerRootView>
  );
}

const readOut = () => screen.getByTestId('deltaMs B', { includeHiddenElements: true });

it('follows a finger without rendering anything again', async () => {
  const onRender = jest.fn();
  await render(<DeltaGraph onRender={onRender} />);
  const finger = await putFingerOn('Delta graph');
  onRender.mockClear();

  for (const share of [0.1, 0.7, 0.4]) await finger.moveTo(share);

  expect(readOut()).toHaveAnimatedProps({ text: '+2.00' });
  expect(onRender).not.toHaveBeenCalled();
});

it('holds the cursor at the finish when the finger goes past it', async () => {
  await render(<DeltaGraph />);

  await dragCursor('Delta graph', 1.3);

  expect(readOut()).toHaveAnimatedProps({ text: '+5.00' });
});

it('lets a screen reader move the cursor', async () => {
  await render(<DeltaGraph />);
  const graph = screen.getByRole('adjustable', { name: 'Delta graph' });

  await fireEvent(graph, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  await waitFor(() => expect(graph).toHaveAccessibilityValue({ text: /^\d+ m: B \+0\.10 s$/ }));
});
