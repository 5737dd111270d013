import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { TextField } from './TextField';

async function spokenOn(os: 'android' | 'ios', error?: string) {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  const platform = jest.replaceProperty(Platform, 'OS', os);
  await render(<TextField label="Make" hint="Such as Mazda" error={error} />);
  platform.restore();
  return announce.mock.calls.map(([message]) => message);
}

it('has VoiceOver read a field’s error with its label', async () => {
  expect(await spokenOn('ios', 'Required')).toEqual(['Make: Required']);
});

it('keeps quiet about a field without an error', async () => {
  expect(await spokenOn('ios')).toEqual([]);
});

it('leaves TalkBack to its live region', async () => {
  expect(await spokenOn('android', 'Required')).toEqual([]);
});
