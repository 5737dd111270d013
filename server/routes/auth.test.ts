import { addDays } from 'date-fns/addDays';
import { afterEach, expect, it, vi } from 'vitest';
import { added } from '../../test/server/changes';
import { describeOnEachStore } from '../../test/server/eachStore';
import { createTestApp, signInTo } from '../../test/server/testServer';

function waitDays(days: number) {
  vi.setSystemTime(addDays(new Date(), days));
}

afterEach(() => {
  vi.useRealTimers();
});

describeOnEachStore('signing in', (server) => {
  it('tells the phone who the driver is', async () => {
    const { user } = await signInTo(server.app, 'demo-driver');

    expect(user).toMatchObject({ displayName: 'Demo Driver', email: 'demo-driver@example.com' });
  });

  it('gives a new phone the name that the driver chose, not Google’s', async () => {
    const oldPhone = await signInTo(server.app, 'renamed');
    await oldPhone.push([added('users', { id: oldPhone.user.id, displayName: 'Car 27' })]);

    const newPhone = await signInTo(server.app, 'renamed');

    expect(newPhone.user.displayName).toBe('Car 27');
  });

  it('gives two phones that sign in at once the same account', async () => {
    const [phone, tablet] = await Promise.all([
      signInTo(server.app, 'twice'),
      signInTo(server.app, 'twice'),
    ]);

    expect(tablet.user.id).toBe(phone.user.id);
  });

  it('refuses an ID token that Google did not issue', async () => {
    const reply = await server.app.inject().post('/auth/google').body({ idToken: 'made up' });

    expect(reply.statusCode).toBe(401);
  });

  it('names the field that a request lacks', async () => {
    const reply = await server.app.inject().post('/auth/google').body({});

    expect([reply.statusCode, reply.json().error]).toEqual([
      400,
      expect.stringMatching(/^idToken/),
    ]);
  });

  it.each([
    ['POST', '/sync'],
    ['GET', '/sync'],
    ['GET', '/share'],
    ['PUT', '/share/slug'],
    ['GET', '/export'],
    ['DELETE', '/account'],
    ['DELETE', '/auth/token'],
  ] as const)('refuses %s %s after signing out', async (method, url) => {
    const driver = await signInTo(server.app);

    await driver.request('DELETE', '/auth/token');

    expect((await driver.request(method, url)).statusCode).toBe(401);
  });

  it('signs out only the phone that asked', async () => {
    const phone = await signInTo(server.app, 'two-phones');
    const tablet = await signInTo(server.app, 'two-phones');

    await phone.request('DELETE', '/auth/token');

    expect((await tablet.request('GET', '/sync')).statusCode).toBe(200);
  });

  it('keeps a driver signed in who opens the app once a year', async () => {
    const driver = await signInTo(server.app);

    waitDays(365);
    await driver.pull();
    waitDays(365);

    expect((await driver.request('GET', '/sync')).statusCode).toBe(200);
  });

  it('lets a token lapse after two winters without use', async () => {
    const driver = await signInTo(server.app);

    waitDays(540);

    expect((await driver.request('GET', '/sync')).statusCode).toBe(401);
  });
});

it("answers with a failure to retry, not a refusal, when Google's keys are out of reach", async () => {
  const app = createTestApp({ verifyGoogleToken: () => Promise.reject(new Error('offline')) });

  const reply = await app.inject().post('/auth/google').body({ idToken: 'any' });

  expect(reply.statusCode).toBe(500);
});
