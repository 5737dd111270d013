import { screen, waitFor } from '@testing-library/react-native';
import { driveLaps, startFinish } from '../../../test/laps/driving';
import { lineAt } from '../../../test/logbook/importing';
import { givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { lineOf, type TimingLine } from '../../domain/laps/timingLine';
import { getRow } from '../../services/database/rows';
import { listLaps } from '../../services/logbook/laps';
import { timeSession } from '../../services/logbook/sessions';

const trace = driveLaps([100, 80, 100]);
let phone: TestPhone;

beforeEach(async () => {
  phone = await offlinePhone();
});

async function twoSessionsOn(line: TimingLine | null) {
  const layoutId = await givenLayout(phone.database, { line });
  const eventId = await givenEvent(phone.database, { layoutId });
  const sessionId = await givenSession(phone.database, eventId, trace);
  return { layoutId, sessionId, otherId: await givenSession(phone.database, eventId, trace) };
}

async function confirmLine() {
  await tap('Confirm line');
  await waitFor(() => expect(screen.queryByText('Confirm line')).not.toBeOnTheScreen());
}

async function lapTimesMs(sessionId: string) {
  return (await listLaps(phone.database, sessionId)).map((lap) => lap.timeMs);
}

it('suggests a line for a layout without one, and times its sessions once confirmed', async () => {
  const { sessionId, otherId } = await twoSessionsOn(null);
  await openApp(phone, `/edit/line?sessionId=${sessionId}`);

  await confirmLine();

  expect(await lapTimesMs(otherId)).toHaveLength(4);
});

it('times the layout’s other sessions on the moved line', async () => {
  const { sessionId, otherId } = await twoSessionsOn(startFinish);
  const before = await lapTimesMs(otherId);
  await openApp(phone, `/edit/line?sessionId=${sessionId}`);

  await tap('Line later');
  await confirmLine();

  expect(await lapTimesMs(otherId)).not.toEqual(before);
});

it('leaves the layout alone when the line is for this session only', async () => {
  const { layoutId, sessionId, otherId } = await twoSessionsOn(startFinish);
  await openApp(phone, `/edit/line?sessionId=${sessionId}`);

  await tap('Line later');
  await tap('This session only', 'radio');
  await confirmLine();

  expect(await lapTimesMs(sessionId)).not.toEqual(await lapTimesMs(otherId));
  expect(lineOf(await getRow(phone.database, 'layouts', layoutId))).toEqual(startFinish);
});

it('brings a session with a line of its own back to the layout’s', async () => {
  const { sessionId, otherId } = await twoSessionsOn(startFinish);
  await phone.database.write((tx) => timeSession(tx, sessionId, { trace, line: lineAt(0.5) }));
  await openApp(phone, `/edit/line?sessionId=${sessionId}`);

  await tap('Use the layout’s line');
  await confirmLine();

  expect(await lapTimesMs(sessionId)).toEqual(await lapTimesMs(otherId));
});

it('explains that a session without a trace has no line to move', async () => {
  const typedId = await givenSession(phone.database, await givenEvent(phone.database), [90]);

  await openApp(phone, `/edit/line?sessionId=${typedId}`);

  expect(await screen.findByText('No trace on this phone')).toBeOnTheScreen();
});
