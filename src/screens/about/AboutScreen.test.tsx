import { screen } from '@testing-library/react-native';
import licences from '../../../assets/licences.json';
import { dependencies } from '../../../package.json';
import { startPhone } from '../../../test/phone/testPhone';
import { tap } from '../../../test/screens/gestures';
import { openApp } from '../../../test/screens/openApp';

it('shows the privacy policy to someone who has not signed in', async () => {
  await openApp(await startPhone(), '/about');

  await tap(/Privacy policy/);

  expect(await screen.findByText('What stays on your phone')).toBeOnTheScreen();
});

it('has the licence of every dependency (`npm run licences` renews them)', () => {
  const credited = licences.flatMap((licence) => licence.packages);

  expect(Object.keys(dependencies).filter((name) => !credited.includes(name))).toEqual([]);
});
