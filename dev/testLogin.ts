import type { GoogleSignIn } from '../src/device/Device';

export const TEST_LOGINS = { 'Test Driver': 'test-driver', 'Demo Driver': 'demo-driver' } as const;

/** Shows the labels as buttons, and gives the one tapped or null. */
export type Chooser = <Label extends string>(
  title: string,
  message: string,
  labels: readonly Label[],
) => Promise<Label | null>;

/** Stands in for Google's account chooser. Only the dev server accepts its tokens. */
export function createTestLogin(choose: Chooser): GoogleSignIn {
  return {
    async getIdToken() {
      const label = await choose(
        'Choose a test login',
        'Test Driver starts empty. Demo Driver has three seasons.',
        Object.keys(TEST_LOGINS) as (keyof typeof TEST_LOGINS)[],
      );
      return label && `test:${TEST_LOGINS[label]}`;
    },
  };
}
