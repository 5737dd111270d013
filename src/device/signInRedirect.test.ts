import { expect, it } from 'vitest';
import { ignoreSignInRedirect, signInRedirectOf } from './signInRedirect';

it("keeps Google's redirect from the router", () => {
  const path = `${signInRedirectOf('com.stintbook.app')}?state=abc&code=4/0Ab`;

  expect(ignoreSignInRedirect({ path })).toBeNull();
});

it('lets a link to a screen through', () => {
  expect(ignoreSignInRedirect({ path: 'stintbook://record' })).toBe('stintbook://record');
});
