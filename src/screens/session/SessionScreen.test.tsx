import { screen, waitFor } from '@testing-library/react-native';
import { driveLaps, LOOP_LENGTH_M } from '../../../test/laps/driving';
import { givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { fillIn, tap } from '../../../test/screens/gestures';
import { givenVideo, watchVideoPlayers } from '../../../test/screens/onboardVideo';
import { openApp } from '../../../test/screens/openApp';
import { dragCursor } from '../../../test/screens/scrubbing';
import type { Trace } from '../../domain/traces/trace';
import { editRow, getRow } from '../../services/database/rows';
import type { NewSession } from '../../services/logbook/sessions';

let phone: TestPhone;

beforeEach(async () => {
  phone = await offlinePhone();
});

async function logSession(driven: number[] | Trace, fields: Partial<NewSession> = {}) {
  return givenSession(phone.database, await givenEvent(phone.database), driven, fields);
}

const open = (sessionId: string) => openApp(phone, `/session/${sessionId}`);

describe('laps', () => {
  it('check 7: laps of 100 to 104 s give a best-3 of 101.0 s and 1.4 %', async () => {
    await open(await logSession([100, 101, 102, 103, 104]));

    await tap('Average fewer laps');
    await tap('Average fewer laps');

    expect(screen.getByText('Best-3 average')).toBeOnTheScreen();
    expect(screen.getByText('101.0 s')).toBeOnTheScreen();
    expect(screen.getByText('1.4 %')).toBeOnTheScreen();
  });

  it('measures gaps from the next best lap once the best is marked invalid', async () => {
    await open(await logSession([100, 101, 103.5]));

    await tap('Lap 1 valid', 'switch');

    expect(await screen.findByLabelText('Lap 1, 1:40.000, Marked invalid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lap 3, 1:43.500, +2.500')).toBeOnTheScreen();
  });

  it('says why a lap is invalid', async () => {
    await open(await logSession(driveLaps([90, 91, 300, 92])));

    expect(await screen.findByLabelText(/^Lap 3, .*Over 3× the median/)).toBeOnTheScreen();
  });
});

describe('graphs', () => {
  const speedOf = (lapSeconds: number, perMps: number) =>
    Math.round((LOOP_LENGTH_M / lapSeconds) * perMps);

  it('shows the lap that the driver taps', async () => {
    await open(await logSession(driveLaps([90, 120])));

    await tap(/^Lap 2,/);
    await dragCursor('Speed graph', 0.5);

    expect(screen.getByLabelText('Speed graph')).toHaveAccessibilityValue({
      text: new RegExp(`: ${speedOf(120, 3.6)} km/h`),
    });
  });

  it('reads in the driver’s units', async () => {
    await phone.database.write((tx) => editRow(tx, 'users', tx.userId, { units: 'imperial' }));
    await open(await logSession(driveLaps([90])));

    expect(await screen.findByLabelText('Speed graph')).toHaveAccessibilityValue({
      text: `0 ft: ${speedOf(90, 2.237)} mph`,
    });
  });

  it('hides RPM when the trace has none', async () => {
    await open(await logSession({ ...driveLaps([90]), rpm: null }));

    await screen.findByLabelText('Lateral G graph');

    expect(screen.queryByLabelText('RPM graph')).toBeNull();
  });

  it('shows RPM when the trace has it', async () => {
    const trace = driveLaps([90]);
    await open(await logSession({ ...trace, rpm: trace.speedMps.map(() => 6500) }));

    expect(await screen.findByLabelText('RPM graph')).toHaveAccessibilityValue({ text: /6500/ });
  });

  it('says that another phone’s session has no trace here', async () => {
    await open(await logSession([90], { source: 'live' }));

    expect(await screen.findByText('Traces only on original device')).toBeOnTheScreen();
  });
});

describe('video', () => {
  const players = watchVideoPlayers();

  /** A 100 s lap. Each chapter is given by the seconds of the lap at which it starts and ends. */
  async function openFilmedLap(...chapters: [number, number][]) {
    const sessionId = await logSession(driveLaps([100]));
    await givenVideo(phone, sessionId, chapters);
    await open(sessionId);
    await screen.findByLabelText('Onboard video');
  }

  it('seeks to where the cursor is dragged, in whichever chapter that is', async () => {
    await openFilmedLap([-10, 40], [40, 110]);

    await dragCursor('Speed graph', 0.75);

    await waitFor(() => expect(players.of('chapter-2').currentTime).toBeCloseTo(35, 0));
  });

  it('moves the cursor as it plays', async () => {
    await openFilmedLap([-10, 110]);

    await tap('Play');
    await players.reach('chapter-1', 59.9);
    await tap('Pause');

    const halfway = { text: new RegExp(`^${Math.round(LOOP_LENGTH_M / 2)} m`) };
    await waitFor(() =>
      expect(screen.getByLabelText('Speed graph')).toHaveAccessibilityValue(halfway),
    );
  });

  it.each([
    ['into the next chapter', 40],
    ['past a chapter that is missing', 70],
  ])('plays on %s', async (_, resumesAt) => {
    await openFilmedLap([-10, 40], [resumesAt, 110]);

    await tap('Play');
    await players.finish('chapter-1');

    await waitFor(() => expect(players.of('chapter-2').playing).toBe(true));
    expect(players.of('chapter-2').currentTime).toBeCloseTo(0, 1);
  });

  it('stops at the end of the lap', async () => {
    await openFilmedLap([-10, 200]);

    await tap('Play');
    await players.reach('chapter-1', 110);

    expect(players.of('chapter-1').playing).toBe(false);
  });

  it('lets the driver remove a video whose file has gone', async () => {
    const sessionId = await logSession(driveLaps([100]));
    await givenVideo(phone, sessionId, [[-10, 110]]);
    phone.device.videos.kept.clear();
    await open(sessionId);
    await screen.findByText('Video not found');

    await tap('Remove video');

    await waitFor(() => expect(screen.queryByText('Video not found')).toBeNull());
  });
});

it('saves conditions and notes', async () => {
  await open(await logSession([90]));

  await tap('Edit session');
  await tap('Wet', 'radio');
  await fillIn('Notes', 'Puddle at the hairpin');
  await tap('Save');

  expect(await screen.findByText('Puddle at the hairpin')).toBeOnTheScreen();
  expect(screen.getByText('Wet')).toBeOnTheScreen();
});

it('moves a session to another event', async () => {
  const { database } = phone;
  const layoutId = await givenLayout(database, { trackName: 'Hill Park' });
  const eventId = await givenEvent(database, { layoutId });
  const sessionId = await logSession([90]);
  await open(sessionId);

  await tap('Edit session');
  await tap(/^Event/);
  await tap(/Hill Park/, 'radio');
  await tap('Save');

  await waitFor(async () =>
    expect(await getRow(database, 'sessions', sessionId)).toMatchObject({ eventId }),
  );
});

it('asks for a line when the layout has none', async () => {
  const { database } = phone;
  const eventId = await givenEvent(database, {
    layoutId: await givenLayout(database, { line: null }),
  });

  await open(await givenSession(database, eventId, driveLaps([90])));

  expect(await screen.findByRole('button', { name: 'Set start/finish line' })).toBeOnTheScreen();
});

it('makes a superseded timing count', async () => {
  const sessionId = await logSession([90], { supersededBy: await logSession([90.1]) });
  await open(sessionId);

  await tap('Count this timing instead');

  expect(await screen.findByText('Personal best')).toBeOnTheScreen();
});

it('offers the way back to a recording, and not to delete it', async () => {
  const sessionId = await logSession([], { source: 'live' });
  await phone.database.write((tx) => editRow(tx, 'sessions', sessionId, { state: 'recording' }));

  await open(sessionId);

  expect(await screen.findByRole('button', { name: 'Back to recording' })).toBeOnTheScreen();
  expect(screen.queryByText('Delete session')).toBeNull();
});

it('deletes the session once the driver confirms', async () => {
  const sessionId = await logSession([90]);
  await open(sessionId);

  await tap('Delete session');

  await waitFor(() => expect(screen.queryByText('Delete session')).toBeNull());
  expect((await getRow(phone.database, 'sessions', sessionId)).deletedAt).not.toBeNull();
});
