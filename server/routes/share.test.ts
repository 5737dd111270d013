import { expect, it } from 'vitest';
import { describeOnEachStore } from '../../test/server/eachStore';
import { signInTo, type TestDriver } from '../../test/server/testServer';

function choose(driver: TestDriver, slug: string) {
  return driver.request('PUT', '/share/slug', { slug, isPublic: false });
}

describeOnEachStore('sharing', (server) => {
  const newDriver = () => signInTo(server.app);

  it('is off until the driver turns it on', async () => {
    const reply = await (await newDriver()).request('GET', '/share');

    expect(reply.json()).toEqual({ slug: null, isPublic: false, url: null });
  });

  it('gives the link for the chosen slug', async () => {
    const reply = await choose(await newDriver(), 'late-apex');

    expect(reply.json().url).toBe('https://stintbook.example.com/public/late-apex');
  });

  it('check 9: refuses a slug that another driver owns', async () => {
    await choose(await newDriver(), 'fast-lane');

    const reply = await choose(await newDriver(), 'fast-lane');

    expect([reply.statusCode, reply.json()]).toEqual([409, { error: 'Slug in use' }]);
  });

  it('gives a slug to just one of two drivers who ask at once', async () => {
    const rivals = [await newDriver(), await newDriver()];

    const replies = await Promise.all(rivals.map((driver) => choose(driver, 'pole')));

    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
  });

  it('lets a driver save their own slug again', async () => {
    const driver = await newDriver();
    await choose(driver, 'mine');

    expect((await choose(driver, 'mine')).statusCode).toBe(200);
  });

  it('frees a slug when its driver takes another', async () => {
    const driver = await newDriver();
    await choose(driver, 'old-name');
    await choose(driver, 'new-name');

    expect((await choose(await newDriver(), 'old-name')).statusCode).toBe(200);
  });

  it.each(['ab', 'x'.repeat(31), 'Capitals', 'two words'])(
    'gives the rule for %s',
    async (slug) => {
      const reply = await choose(await newDriver(), slug);

      expect([reply.statusCode, reply.json().error]).toEqual([
        400,
        expect.stringMatching('3 to 30'),
      ]);
    },
  );
});
