import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LEGAL_DOCUMENTS } from '../../src/domain/legal';
import { added, deleted, edited, trackDay } from '../../test/server/changes';
import { describeOnEachStore } from '../../test/server/eachStore';
import { createTestApp, signInTo, type TestDriver } from '../../test/server/testServer';

describeOnEachStore('the public page', (server) => {
  const day = trackDay({ trackName: 'Heron Park', lapSeconds: [101.5, 100.25] });

  async function pageOf(driver: TestDriver) {
    return (await server.app.inject(`/public/${await driver.share()}`)).body;
  }

  async function pageWith(changes: object[], displayName?: string) {
    const driver = await signInTo(server.app);
    await driver.push(changes);
    if (displayName !== undefined)
      await driver.push([added('users', { id: driver.user.id, displayName })]);
    return pageOf(driver);
  }

  it('check 10: shows lap times, and no notes, e-mail or car', async () => {
    const car = added('cars', { make: 'PRIVATE', model: 'PRIVATE', nickname: 'PRIVATE' });
    const carId = car.rowId;

    const page = await pageWith([
      ...day.all,
      car,
      edited(day.event, { carId, notes: 'PRIVATE', organiser: 'PRIVATE' }),
      edited(day.session, { notes: 'PRIVATE' }),
      added('mods', { carId, name: 'PRIVATE', notes: 'PRIVATE' }),
      added('consumables', { carId, label: 'PRIVATE' }),
      added('setups', { carId, eventId: day.event.rowId, wing: 'PRIVATE' }),
    ]);

    expect(page).toMatch(/Heron Park.*1:40\.250.*1:41\.500/s);
    expect(page).not.toMatch(/PRIVATE|@example\.com/);
  });

  it('shows the best-5 average and the consistency', async () => {
    const page = await pageWith(trackDay({ lapSeconds: [100, 101, 102, 103, 104] }).all);

    expect(page).toMatch(/Best-5 average.*102\.0 s.*Consistency.*1\.4 %.*Over 5 laps/s);
  });

  it('describes itself to link previews', async () => {
    expect(await pageWith(day.all)).toContain(
      'property="og:description" content="2 laps at 1 track. Best at Heron Park: 1:40.250."',
    );
  });

  it.each([
    ['an invalid lap', edited(day.laps[1]!, { valid: false })],
    ['a deleted lap', deleted(day.laps[1]!)],
  ])("doesn't count %s", async (_what, change) => {
    expect(await pageWith([...day.all, change])).toContain('Best at Heron Park: 1:41.500');
  });

  it.each([
    ['is deleted', deleted(day.session)],
    ['is superseded', edited(day.session, { supersededBy: added('sessions').rowId })],
  ])('leaves out an event whose only session %s', async (_what, change) => {
    const page = await pageWith([...day.all, change]);

    expect(page).toContain('No laps yet');
    expect(page).not.toContain('Heron Park');
  });

  it('shows a session whose event, layout and track another phone deleted unaware', async () => {
    const deletes = [day.track, day.layout, day.event].map(deleted);

    expect(await pageWith([...day.all, ...deletes])).toContain('1:40.250');
  });

  it('ignores a lap that another driver filed under the same session', async () => {
    await pageWith([added('laps', { sessionId: day.session.rowId, timeMs: 59_000 })]);

    expect(await pageWith(day.all)).toContain('Best at Heron Park: 1:40.250');
  });

  it('keeps markup in names as text', async () => {
    const name = '"><script>alert(1)</script>';
    const renames = [edited(day.track, { name }), edited(day.layout, { name })];

    const page = await pageWith([...day.all, ...renames], name);

    expect(page).toContain('<h2>&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;</h2>');
    expect(page).not.toContain('<script');
  });

  it("bears Google's name until the driver picks one", async () => {
    expect(await pageOf(await signInTo(server.app, 'demo-driver'))).toContain('<h1>Demo Driver');
  });

  it('bears the name that the driver picked', async () => {
    expect(await pageWith([], 'Car 42')).toContain('<h1>Car 42');
  });

  it('is anonymous when the driver has cleared the name', async () => {
    expect(await pageWith([], '')).toContain('<h1>A Stintbook driver');
  });

  it("is anonymous when Google's name for the driver is their e-mail", async () => {
    const identity = { sub: 'nameless', name: 'me@example.com', email: 'me@example.com' };
    const app = createTestApp({ store: server.store, verifyGoogleToken: async () => identity });

    expect(await pageOf(await signInTo(app))).toContain('<h1>A Stintbook driver');
  });

  it('opens from a link typed in capitals, with a slash at the end', async () => {
    const slug = await (await signInTo(server.app)).share();

    expect((await server.app.inject(`/public/${slug.toUpperCase()}/`)).statusCode).toBe(200);
  });

  it.each(['nobody-here', '%00'])('once off, gives the same 404 as /public/%s', async (other) => {
    const driver = await signInTo(server.app);
    const slug = await driver.share();
    await driver.request('PUT', '/share/slug', { slug, isPublic: false });

    const hidden = await server.app.inject(`/public/${slug}`);
    const unknown = await server.app.inject(`/public/${other}`);

    expect([hidden.statusCode, unknown.statusCode]).toEqual([404, 404]);
    expect(hidden.body).toBe(unknown.body);
  });

  it('is never cached, so that turning it off works at once', async () => {
    const slug = await (await signInTo(server.app)).share();

    expect((await server.app.inject(`/public/${slug}`)).headers['cache-control']).toBe('no-store');
  });
});

describe('the other pages', () => {
  const app = createTestApp();

  it.each(Object.values(LEGAL_DOCUMENTS))('$path gives its text and a contact', async (text) => {
    const { body } = await app.inject(text.path);

    expect(body).toContain(text.sections[0]!.paragraphs[0]);
    expect(body).toContain('mailto:privacy@example.com');
  });

  it('allow their own styles and no script', async () => {
    const { body, headers } = await app.inject('/privacy');

    const styles = body.match(/<style>(.*)<\/style>/s)![1]!;
    const hash = createHash('sha256').update(styles).digest('base64');
    expect(headers['content-security-policy']).toContain(
      `default-src 'none';style-src 'sha256-${hash}'`,
    );
  });

  it.each(['/assets/logo.png', '/assets/figures.ttf'])('get %s from this server', async (path) => {
    expect((await app.inject(path)).statusCode).toBe(200);
  });
});
