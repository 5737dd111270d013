import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { driveLaps, loopPlane } from '../../../test/laps/driving';
import { NativeViewsContext } from '../../contexts/NativeViewsContext';
import type { NativeMapProps } from '../../device/map';
import type { NativeViews } from '../../device/views';
import type { TimingLine } from '../../domain/laps/timingLine';
import { LinePicker } from './LinePicker';
import { TrackMap } from './TrackMap';

function show(map: ReactElement, Map: NativeViews['Map'] = null) {
  return render(
    <GestureHandlerRootView>
      <NativeViewsContext value={{ DatePicker: () => null, Map }}>{map}</NativeViewsContext>
    </GestureHandlerRootView>,
  );
}

describe('a racing line', () => {
  const racingLine = <TrackMap paths={[driveLaps([90, 60])]} units="imperial" isGridOnly={false} />;
  const gridScale = () => screen.queryByText(/^\d+ ft$/, { includeHiddenElements: true });
  const googleMap = () => jest.fn((_: NativeMapProps) => null);

  afterEach(() => jest.useRealTimers());

  it('is on the grid in a build without a key', async () => {
    await show(racingLine);

    expect(gridScale()).toBeOnTheScreen();
  });

  it('has a legend in the driver’s units', async () => {
    await show(racingLine);

    expect(screen.getByLabelText(/from 67 .* to 101 mph/)).toBeOnTheScreen();
  });

  it('moves from the grid to Google’s map once that has loaded', async () => {
    const Map = googleMap();
    await show(racingLine, Map);
    expect(gridScale()).toBeOnTheScreen();

    await act(() => Map.mock.lastCall![0].onLoaded());

    expect(gridScale()).toBeNull();
  });

  it('stays on the grid when Google’s tiles never come', async () => {
    jest.useFakeTimers();
    await show(racingLine, googleMap());

    await act(() => jest.advanceTimersByTime(60_000));

    expect(gridScale()).toBeOnTheScreen();
  });
});

describe('a line picked on the map', () => {
  const centre = loopPlane.toGeo(0, 0);

  async function pickerWith(line: TimingLine | null) {
    const onChange = jest.fn();
    await show(
      <LinePicker centre={centre} line={line} onChange={onChange} units="metric" isGridOnly />,
    );
    return onChange;
  }

  const tapMap = () =>
    act(() =>
      fireGestureHandler(getByGestureTestId('mapTap'), [{ state: State.ACTIVE, x: 380, y: 120 }]),
    );

  it('is a centre after one tap', async () => {
    const onChange = await pickerWith(null);

    await tapMap();

    expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ kind: 'centre' }));
  });

  it('has two ends after a second tap', async () => {
    const onChange = await pickerWith({ kind: 'centre', centre });

    await tapMap();

    expect(onChange).toHaveBeenCalledWith({ kind: 'ends', ends: [centre, expect.anything()] });
  });

  it('starts again after a tap far away', async () => {
    const onChange = await pickerWith({ kind: 'centre', centre: loopPlane.toGeo(900, 0) });

    await tapMap();

    expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ kind: 'centre' }));
  });

  it('can be moved by a screen reader', async () => {
    const onChange = await pickerWith({ kind: 'centre', centre });

    await fireEvent(screen.getByLabelText('Start/finish line on the map'), 'accessibilityAction', {
      nativeEvent: { actionName: 'north' },
    });

    expect(onChange).toHaveBeenCalledWith({ kind: 'centre', centre: loopPlane.toGeo(0, 10) });
  });
});
