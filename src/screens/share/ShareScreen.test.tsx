import { screen } from '@testing-library/react-native';
import { givenEvent, givenSession } from '../../../test/logbook/logbook';
import { phoneOn, setSignal } from '../../../test/phone/syncedPhones';
import { offlinePhone } from '../../../test/phone/testPhone';
import { fillIn, tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';
import { createTestApp, signInTo } from '../../../test/server/testServer';
import { refreshShare } from '../../services/account/share';

/** A phone whose driver has turned the page on from another phone. */
async function phoneWithPublicPage() {
  const app = createTestApp();
  const slug = await (await signInTo(app, 'driver')).share();
  return { app, slug, phone: await phoneOn(app, 'driver') };
}

it('turns the page on under a slug typed as words, and shares its link', async () => {
  const phone = await phoneOn(createTestApp());
  await openApp(phone, '/share');

  await fillIn('Slug', 'Fast Lane');
  await tap('Public page', 'switch');
  await tap('Share link');

  expect(phone.device.sharing.shared).toEqual(['https://stintbook.example.com/public/fast-lane']);
});

it('says what a slug may hold', async () => {
  await openApp(await phoneOn(createTestApp()), '/share');

  await fillIn('Slug', 'fast&loose');
  await tap('Save');

  expect(await screen.findByText(/^Use 3 to 30 letters/)).toBeOnTheScreen();
});

it('shows the slug that another phone chose', async () => {
  const { phone, slug } = await phoneWithPublicPage();

  await openApp(phone, '/share');

  expect(await screen.findByDisplayValue(slug)).toBeOnTheScreen();
});

it('turns the page off even while the slug is half typed', async () => {
  const { app, phone, slug } = await phoneWithPublicPage();
  await openApp(phone, '/share');
  await screen.findByText('Copy link');

  await fillIn('Slug', 'x');
  await tap('Public page', 'switch');

  await screen.findByText('Off. Nobody can see it.');
  expect((await app.inject(`/public/${slug}`)).statusCode).toBe(404);
});

it('copies the link without a signal', async () => {
  const { phone } = await phoneWithPublicPage();
  const { url } = await refreshShare(phone.services.account, phone.database);
  setSignal(phone, false);
  await openApp(phone, '/share');

  await tap('Copy link');

  await screen.findByText('Copied');
  expect(phone.device.sharing.copied).toEqual([url]);
});

it('previews the best lap', async () => {
  const phone = await offlinePhone();
  await givenSession(phone.database, await givenEvent(phone.database), [101.5, 100.25]);

  await openApp(phone, '/share');

  expect(await screen.findAllByText('1:40.250')).not.toHaveLength(0);
});
