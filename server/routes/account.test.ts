import { expect, it } from 'vitest';
import { added, deleted, edited, trackDay } from '../../test/server/changes';
import { describeOnEachStore } from '../../test/server/eachStore';
import { signInTo } from '../../test/server/testServer';
import { SignedOut } from '../refusals';

const day = trackDay();

describeOnEachStore('an export', (server) => {
  async function exportOf(changes: object[]) {
    const driver = await signInTo(server.app);
    await driver.push(changes);
    return (await driver.request('GET', '/export')).json();
  }

  it('holds what the server knows of the account', async () => {
    const driver = await signInTo(server.app, 'exporter');

    const { account } = (await driver.request('GET', '/export')).json();

    expect(account).toMatchObject({ googleSub: 'exporter', email: 'exporter@example.com' });
  });

  it('holds the logbook with its notes and invalid laps', async () => {
    const event = edited(day.event, { notes: 'Brake later' });
    const spin = edited(day.laps[1]!, { valid: false });

    const exported = await exportOf([...day.all, event, spin]);

    expect(exported).toMatchObject({ events: [event.row], laps: [day.laps[0]!.row, spin.row] });
  });

  it('leaves out a deleted event with its setup, session and laps', async () => {
    const setup = added('setups', { eventId: day.event.rowId });

    const exported = await exportOf([...day.all, setup, deleted(day.event), deleted(day.session)]);

    expect(exported).toMatchObject({ events: [], setups: [], sessions: [], laps: [] });
  });

  it('keeps a deleted event that still has a session', async () => {
    expect((await exportOf([...day.all, deleted(day.event)])).events).toHaveLength(1);
  });

  it('keeps a deleted car that an event names, without its parts', async () => {
    const car = added('cars');
    const carId = car.rowId;
    const parts = [added('mods', { carId }), added('consumables', { carId })];

    const exported = await exportOf([deleted(car), added('events', { carId }), ...parts]);

    expect(exported).toMatchObject({ cars: [{ id: carId }], mods: [], consumables: [] });
  });

  it("holds none of another driver's rows", async () => {
    await exportOf(day.all);

    expect(await exportOf([day.session])).toMatchObject({ tracks: [], events: [], laps: [] });
  });
});

describeOnEachStore('deleting an account', (server) => {
  async function deletedDriver(sub?: string) {
    const driver = await signInTo(server.app, sub);
    await driver.push(day.all);
    const slug = await driver.share();
    await driver.request('DELETE', '/account');
    return { ...driver, slug };
  }

  it("signs the driver's other phones out", async () => {
    const tablet = await signInTo(server.app, 'leaver');

    await deletedDriver('leaver');

    expect((await tablet.request('GET', '/sync')).statusCode).toBe(401);
  });

  it('takes the public page down', async () => {
    const { slug } = await deletedDriver();

    expect((await server.app.inject(`/public/${slug}`)).statusCode).toBe(404);
  });

  it('gives a driver who comes back a new, empty account', async () => {
    const before = await deletedDriver('returner');

    const after = await signInTo(server.app, 'returner');

    expect(after.user.id).not.toBe(before.user.id);
    expect(await after.storedRows()).toEqual([]);
  });

  it('stops a push that was already under way', async () => {
    const { user } = await deletedDriver();

    await expect(server.store.saveNewer(user.id, [day.track])).rejects.toThrow(SignedOut);
  });

  it("leaves another driver's rows alone", async () => {
    const other = await signInTo(server.app);
    await other.push(day.all);

    await deletedDriver();

    expect(await other.storedRows()).toHaveLength(day.all.length);
  });
});
