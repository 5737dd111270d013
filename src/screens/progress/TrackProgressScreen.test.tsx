import { act, screen } from '@testing-library/react-native';
import { givenEvent, givenLayout, givenSession } from '../../../test/logbook/logbook';
import { offlinePhone, type TestPhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import type { Conditions } from '../../domain/rows';
import { getRow } from '../../services/database/rows';
import { ensurePlace } from '../../services/logbook/places';

let phone: TestPhone;
let layoutId: string;

beforeEach(async () => {
  phone = await offlinePhone();
  layoutId = await givenLayout(phone.database, { trackName: 'Test Ring', layoutName: 'Full' });
});

async function givenDay(date: string, lapSeconds: number[], conditions: Conditions = 'dry') {
  const eventId = await givenEvent(phone.database, { layoutId, date, notes: `Notes of ${date}` });
  await givenSession(phone.database, eventId, lapSeconds, { conditions });
}

async function openProgress() {
  const { trackId } = await getRow(phone.database, 'layouts', layoutId);
  await openApp(phone, `/track/${trackId}?layoutId=${layoutId}`);
}

async function filterBy(label: string, choice: string) {
  await tap(`${label}: All`);
  await tap(choice, 'radio');
}

it('check 7: shows a best-3 average of 101.0 s and a consistency of 1.4 %', async () => {
  await givenDay('2027-05-01', [100, 101, 102, 103, 104]);
  await openProgress();

  await tap('Average fewer laps');
  await tap('Average fewer laps');

  expect(screen.getByText('Best-3 average')).toBeOnTheScreen();
  expect(screen.getByText('101.0 s')).toBeOnTheScreen();
  expect(screen.getByText('1.4 %')).toBeOnTheScreen();
});

it('shows the gain on last season', async () => {
  await givenDay('2026-05-01', [103]);
  await givenDay('2027-05-01', [101.5]);

  await openProgress();

  expect(await screen.findByText('−1.500 s')).toBeOnTheScreen();
});

it('says what a pace trend needs', async () => {
  await givenDay('2027-05-01', [100]);

  await openProgress();

  expect(await screen.findByText('Needs 3 events')).toBeOnTheScreen();
});

it('says when the pace trend rests on one weekend', async () => {
  for (const day of [1, 2, 3]) await givenDay(`2027-05-0${day}`, [104 - day]);

  await openProgress();

  expect(await screen.findByText('per month, from under 30 days')).toBeOnTheScreen();
});

it('steps back through the chart to an event, and opens it', async () => {
  await givenDay('2027-04-01', [103]);
  await givenDay('2027-05-01', [101]);
  await openProgress();

  await tap('Earlier event');
  await tap(/^1 Apr 2027/);

  expect(await screen.findByText('Notes of 2027-04-01')).toBeOnTheScreen();
});

it("lists a season's events, and says in words which was a personal best", async () => {
  await givenDay('2026-04-01', [103]);
  await givenDay('2027-05-01', [101]);
  await openProgress();

  await tap(/^2026/);

  expect(screen.getByRole('button', { name: /^1 Apr 2026.*Personal best/ })).toBeOnTheScreen();
});

it('takes in laps that are saved while it is open', async () => {
  await givenDay('2027-04-01', [103]);
  await openProgress();
  await screen.findByText('1 valid lap');

  await act(() => givenDay('2027-05-01', [101]));

  expect(await screen.findByText('2 valid laps')).toBeOnTheScreen();
});

it('switches to a layout without laps, and says what to do', async () => {
  const club = { trackName: 'Test Ring', layoutName: 'Club', line: null };
  await phone.database.write((tx) => ensurePlace(tx, club));
  await givenDay('2027-05-01', [100]);
  await openProgress();

  await tap('Club', 'radio');

  expect(await screen.findByText('No laps here yet')).toBeOnTheScreen();
});

describe('the filters', () => {
  beforeEach(async () => {
    await givenDay('2026-05-01', [100, 101, 102], 'dry');
    await givenDay('2027-05-01', [115, 116], 'wet');
    await openProgress();
  });

  it('narrow the statistics', async () => {
    await filterBy('Conditions', 'Wet');

    expect(screen.getByText('2 valid laps')).toBeOnTheScreen();
  });

  it("don't call the fastest wet day a personal best", async () => {
    await filterBy('Conditions', 'Wet');

    expect(screen.getByRole('button', { name: /^1 May 2027.*Best so far/ })).toBeOnTheScreen();
  });

  it('leave out Car when no event has one', async () => {
    await screen.findByRole('button', { name: 'Season: All' });

    expect(screen.queryByRole('button', { name: 'Car: All' })).toBeNull();
  });

  it('can be cleared when no lap matches', async () => {
    await filterBy('Conditions', 'Wet');
    await filterBy('Season', '2026');

    await tap('Clear filters');

    expect(screen.getByText('5 valid laps')).toBeOnTheScreen();
  });
});
