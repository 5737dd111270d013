import { screen, waitFor } from '@testing-library/react-native';
import { CIRCUITS } from '../../../dev/simulation/circuits';
import { simulateStint } from '../../../dev/simulation/stint';
import { driveLaps, LOOP_LENGTH_M } from '../../../test/laps/driving';
import { givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { givenVideo, watchVideoPlayers } from '../../../test/screens/onboardVideo';
import { openApp } from '../../../test/screens/openApp';
import { dragCursor } from '../../../test/screens/scrubbing';
import type { Trace } from '../../domain/traces/trace';
import { listLaps } from '../../services/logbook/laps';

let phone: TestPhone;
let layoutId: string;

beforeEach(async () => {
  phone = await offlinePhone();
  layoutId = await givenLayout(phone.database);
});

async function drive(trace: Trace, date = '2027-05-15') {
  const eventId = await givenEvent(phone.database, { layoutId, date });
  const sessionId = await givenSession(phone.database, eventId, trace);
  const [, ...timed] = await listLaps(phone.database, sessionId);
  return { sessionId, lapIds: timed.map((lap) => lap.id) };
}

const compare = (lapIds: string[] = []) =>
  openApp(phone, `/compare?layoutId=${layoutId}&laps=${lapIds}`);
const readingOf = (graph: string) => screen.getByLabelText(graph).props['aria-valuetext'];
const kmh = (lapSeconds: number) => Math.round((LOOP_LENGTH_M / lapSeconds) * 3.6);

it('check 11: two picked laps show overlays and a delta graph on one cursor', async () => {
  await drive(driveLaps([90]), '2026-05-15');
  await drive(driveLaps([100]), '2027-05-15');
  await compare();
  await tap(/1:40.000/, 'checkbox');
  await tap(/15 May 2026/);
  await tap(/1:30.000/, 'checkbox');
  await tap('Compare 2 laps');

  await dragCursor('Speed graph', 0.5);

  const halfway = `${Math.round(LOOP_LENGTH_M / 2)} m`;
  expect(readingOf('Speed graph')).toBe(`${halfway}: A ${kmh(90)} km/h, B ${kmh(100)} km/h`);
  expect(readingOf('Delta graph')).toBe(`${halfway}: B +5.00 s`);
});

it('takes no more than four laps', async () => {
  const { lapIds } = await drive(driveLaps([90, 91, 92, 93, 94]));
  await compare(lapIds.slice(0, 4));

  await tap('Change laps');

  expect(await screen.findByRole('checkbox', { name: /Lap 5/ })).toBeDisabled();
});

it('sets a session’s best lap against the personal best in one tap', async () => {
  await drive(driveLaps([90]), '2026-05-15');
  const { sessionId } = await drive(driveLaps([93, 93]));
  await openApp(phone, `/session/${sessionId}`);

  await tap('Against my personal best');
  await dragCursor('Delta graph', 1);

  expect(readingOf('Delta graph')).toMatch('B +3.00 s');
});

it('measures from the other lap after a swap', async () => {
  await compare((await drive(driveLaps([90, 93], { rateHz: 10 }))).lapIds);

  await tap('Swap');

  expect(await screen.findByText(/^−(3\.00\d|2\.99\d)$/)).toBeOnTheScreen();
});

it('says what to do when the layout has no traces', async () => {
  await compare();

  expect(await screen.findByText('No laps to compare yet')).toBeOnTheScreen();
});

describe('where the time went', () => {
  beforeEach(async () => {
    const [circuit] = CIRCUITS;
    const mistakes = [{ lap: 2, corner: 5, lossMs: 500 }];
    const { trace } = simulateStint({ circuit, laps: 2, rateHz: 25, variation: 0, mistakes });
    layoutId = await givenLayout(phone.database, { line: circuit.line });
    await compare((await drive(trace)).lapIds);
  });

  it('says it in plain words', async () => {
    expect(await screen.findByRole('button', { name: /Corner 5/ })).toHaveTextContent(
      /\+0\.[45]\d sBraked \d+ m earlier, \d+ km\/h slower at the apex/,
    );
  });

  it('takes the cursor into the corner that is tapped', async () => {
    await tap(/Corner 5/);

    await waitFor(() => expect(readingOf('Delta graph')).toMatch(/B \+0\.[1-4]\d s/));
  });
});

describe('two videos side by side', () => {
  const players = watchVideoPlayers();
  let faster: string;
  let slower: string;

  beforeEach(async () => {
    const sessions = [await drive(driveLaps([90])), await drive(driveLaps([100]))];
    for (const { sessionId } of sessions) await givenVideo(phone, sessionId, [[-10, 110]]);
    [faster, slower] = [sessions[0]!.sessionId, sessions[1]!.sessionId];
    await compare(sessions.flatMap((session) => session.lapIds));
    await tap('Side by side', 'radio');
    await waitFor(() => expect(screen.getAllByLabelText('Onboard video')).toHaveLength(2));
    await dragCursor('Delta graph', 0.5);
  });

  it('shows both at the same place on the track', () => {
    expect(players.of(faster).currentTime).toBeCloseTo(55, 1);
    expect(players.of(slower).currentTime).toBeCloseTo(60, 1);
  });

  it('hurries the second when it falls behind the cursor', async () => {
    await tap('Play');

    await players.reach(slower, 59.7);

    expect(players.of(slower).playbackRate).toBeCloseTo(1.3);
  });
});
