import { idle, reconnect, setSignal, sync } from '../phone/syncedPhones';
import { createDice, type Dice } from './dice';
import { EDITS, stopRecording, type Edit, type Testimony } from './edits';
import { Crash, startFragilePhone, type FragilePhone } from './fragilePhone';
import { createUnreliableNetwork, type UnreliableNetwork } from './network';

const STEPS = 60;
const NOON_MS = Date.parse('2027-05-15T12:00:00Z');
/** So few that two phones often stamp the same millisecond. */
const CLOCK_ERRORS_MS = [0, 0, 1, -3_600_000, 86_400_000];

interface World {
  dice: Dice;
  network: UnreliableNetwork;
  testimonies: Testimony[];
}

async function makeEdit({ dice, testimonies }: World, phone: FragilePhone, edit: Edit) {
  try {
    testimonies.push((await phone.app.database.write((tx) => edit(tx, dice))) ?? {});
  } catch (error) {
    if (!(error instanceof Crash)) throw error;
  }
}

function causeMishap({ dice, network }: World, phone: FragilePhone) {
  const message = dice.pick(network.inFlight);
  const mishaps = [
    () => message && network.lose(message),
    () => message && network.repeat(message),
    () => phone.crashAfter(dice.below(25)),
    () => setSignal(phone.app, false),
    () => setSignal(phone.app, true),
    () => phone.app.device.clock.set(NOON_MS + dice.pick(CLOCK_ERRORS_MS)!),
    () => void sync(phone.app),
  ];
  dice.pick(mishaps)!();
}

async function takeStep(world: World, phones: FragilePhone[]) {
  const { dice, network } = world;
  const phone = dice.pick(phones)!;
  if (dice.below(2) === 0) await makeEdit(world, phone, dice.pick(EDITS)!);
  else causeMishap(world, phone);
  await idle();

  for (const message of network.inFlight.filter(() => dice.below(3) > 0)) {
    await network.carry(message);
    await idle();
  }
  for (const each of phones) await each.restartIfCrashed();
}

/**
 * Three phones edit one logbook through wrong clocks, lost and repeated messages and crashes.
 * Then the trouble ends, they sync, and a fresh phone joins them.
 */
export async function playHistory(seed: number) {
  const dice = createDice(seed);
  const network = await createUnreliableNetwork();
  const world: World = { dice, network, testimonies: [] };
  const newPhone = () => startFragilePhone(network.transport, dice.newId);
  const phones = [await newPhone(), await newPhone(), await newPhone()];

  for (let step = 0; step < STEPS; step += 1) await takeStep(world, phones);

  for (const phone of phones) phone.crashAfter(Infinity);
  await network.heal();
  for (const phone of phones) {
    await makeEdit(world, phone, stopRecording);
    await reconnect(phone.app);
  }
  const settled = [...phones, await newPhone()].map(({ app }) => app);
  await sync(...settled);
  return { phones: settled, serverRows: await network.serverRows(), ...world };
}

export type History = Awaited<ReturnType<typeof playHistory>>;
