import { act, screen, waitFor } from '@testing-library/react-native';
import { startFinish } from '../../../test/laps/driving';
import { phoneWithCar, TODAY, WORN_PADS } from '../../../test/logbook/garage';
import { givenLayout } from '../../../test/logbook/logbook';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { lineColumns } from '../../domain/laps/timingLine';
import { editRow, getRow } from '../../services/database/rows';
import { measurePart } from '../../services/garage/partChanges';

async function save() {
  await tap('Save');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
}

async function renamePadsWhileMeasuredElsewhere() {
  const { phone, car } = await phoneWithCar();
  const partId = await car.fit(WORN_PADS);
  await openApp(phone, `/edit/consumable?consumableId=${partId}`);
  await fillIn('Brand and model', 'Endurance compound');
  await act(() => car.write((tx) => measurePart(tx, partId, 4)));
  await screen.findByDisplayValue('4');
  return { phone, partId };
}

describe('an editor that is open while a sync changes its row', () => {
  it('saves what was typed and keeps the new measurement', async () => {
    const { phone, partId } = await renamePadsWhileMeasuredElsewhere();

    await save();

    expect(await getRow(phone.database, 'consumables', partId)).toMatchObject({
      label: 'Endurance compound',
      currentValue: 4,
    });
  });

  it('still asks before discarding what was typed', async () => {
    const { phone } = await renamePadsWhileMeasuredElsewhere();

    await tap('Close');

    await waitFor(() => expect(phone.device.dialogs.questions).toHaveLength(1));
  });

  it('keeps a pressure that was typed on the other phone', async () => {
    const { phone, car } = await phoneWithCar();
    const eventId = await car.setUp(TODAY, {});
    await openApp(phone, `/edit/setup?eventId=${eventId}`);
    await fillIn('Front left cold', '31');
    await act(() => car.setUp(TODAY, { pressures: { cold: { rearLeft: 29 } } }));
    await screen.findByDisplayValue('29');

    await save();

    const { pressures } = await getRow(phone.database, 'setups', eventId);
    expect(pressures.cold).toMatchObject({ frontLeft: 31, rearLeft: 29 });
  });

  it('keeps a line that was set on the other phone', async () => {
    const { phone, car } = await phoneWithCar();
    const layoutId = await givenLayout(phone.database, { trackName: 'Hill Park', line: null });
    const arriving = { name: 'Club', ...lineColumns(startFinish) };
    await openApp(phone, `/edit/track?layoutId=${layoutId}`);
    await fillIn('Track name', 'Hill Park Raceway');
    await act(() => car.write((tx) => editRow(tx, 'layouts', layoutId, arriving)));
    await screen.findByDisplayValue('Club');

    await save();

    expect(await getRow(phone.database, 'layouts', layoutId)).toMatchObject(arriving);
  });
});
