export const account = {
  signIn: 'Sign in with Google',
  problems: {
    cancelled: 'Sign-in cancelled',
    offline: 'Connect to sign in',
    failed: 'Couldn’t sign in',
  },
};
