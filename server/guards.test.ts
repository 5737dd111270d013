import { expect, it } from 'vitest';
import { createTestApp, signInTo } from '../test/server/testServer';

const requestsPerMinute = { perDriver: 2, perAddress: 2 };
const [PADDOCK, HOME] = ['192.0.2.1', '192.0.2.2'];

async function statusesOfVisitsFrom(addresses: string[], trustedProxies: string[]) {
  const app = createTestApp({ requestsPerMinute, trustedProxies });
  const statuses = [];
  for (const address of addresses) {
    const reply = await app.inject({ url: '/privacy', headers: { 'x-forwarded-for': address } });
    statuses.push(reply.statusCode);
  }
  return statuses;
}

async function paddockWithOneDriverAtTheLimit() {
  const app = createTestApp({ requestsPerMinute });
  const [busy, quiet] = [await signInTo(app), await signInTo(app)];
  await busy.pull();
  await busy.pull();
  return { app, busy, quiet };
}

it('tells a driver past the limit when to come back', async () => {
  const { busy } = await paddockWithOneDriverAtTheLimit();

  const reply = await busy.request('GET', '/sync');

  expect([reply.statusCode, reply.headers['retry-after']]).toEqual([429, expect.any(String)]);
});

it("doesn't hold one driver's requests against another at the same address", async () => {
  const { quiet } = await paddockWithOneDriverAtTheLimit();

  expect((await quiet.request('GET', '/sync')).statusCode).toBe(200);
});

it('counts a request with an unknown token against its address', async () => {
  const { app } = await paddockWithOneDriverAtTheLimit();

  const reply = await app.inject({ url: '/sync', headers: { authorization: 'Bearer unknown' } });

  expect(reply.statusCode).toBe(429);
});

it('tells visitors apart behind a trusted proxy', async () => {
  const statuses = await statusesOfVisitsFrom([PADDOCK, PADDOCK, PADDOCK, HOME], ['loopback']);

  expect(statuses).toEqual([200, 200, 429, 200]);
});

it('ignores a forwarded address from anyone else', async () => {
  expect(await statusesOfVisitsFrom([PADDOCK, PADDOCK, HOME], [])).toEqual([200, 200, 429]);
});
