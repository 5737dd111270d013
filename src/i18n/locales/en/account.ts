export const account = {
  headline: 'Every lap,\nevery season.',
  pitch:
    'Time laps with your phone or import them from a camera or logger, and watch yourself get faster. Free, with no ads.',
  data: {
    phone: { title: 'Stays on your phone', detail: 'GPS traces and video' },
    account: { title: 'Syncs to your account', detail: 'Tracks, times, cars, setups and notes' },
    shared: { title: 'Public only if you choose', detail: 'Your name, tracks, dates and times' },
  },
  signIn: 'Sign in with Google',
  problems: {
    cancelled: { title: 'Sign-in cancelled' },
    offline: { title: 'Connect to sign in' },
    failed: { title: 'Couldn’t sign in', message: 'Try again in a moment.' },
    expired: {
      title: 'Sign in again',
      message: 'Your logbook is still on this phone, unsent changes included.',
    },
  },

  stopRecordingFirst: {
    title: 'A session is recording',
    message: 'Stop the recording first, then try again.',
  },

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your logbook stays on this phone for when you sign in again.',
  signOutUnsent: (count: number): string =>
    count === 1
      ? '1 change hasn’t been sent yet. It stays on this phone, and syncs when you sign in here again.'
      : `${count.toLocaleString('en')} changes haven’t been sent yet. They stay on this phone, and sync when you sign in here again.`,
  signOutFailed: 'Couldn’t sign out',

  deleteAccount: 'Delete account and data',
  deleteQuestion: {
    title: 'Delete your account and data?',
    message:
      'This erases your logbook and public page from the server, and your logbook, traces and kept videos from this phone. It can’t be undone. To keep a copy, export your data first.',
    confirmLabel: 'Delete everything',
  },
  nothingDeleted: 'Nothing was deleted',
  deleteNeedsServer: 'The server couldn’t be reached. Connect and try again.',
  deleteUnconfirmed: 'Deletion not confirmed',
  deleteUnanswered:
    'The server didn’t confirm it, so your account may still exist. Nothing was erased from this phone. Try again.',
  deleteNeedsSignIn: 'Your sign-in had ended. Sign in, then try again.',
  deleteUnfinished: 'Couldn’t finish deleting',
  deleteUnfinishedMessage: 'Restart Stintbook, sign in and delete again.',

  eraseOld: 'Erase old logbook',
  eraseOldDetail: 'Left on this phone by your deleted account',
  eraseOldQuestion: {
    title: 'Erase your old logbook?',
    message:
      'This phone still holds the logbook, traces and videos of the account that you deleted. They aren’t part of your new account and are never uploaded.',
    confirmLabel: 'Erase',
    cancelLabel: 'Not now',
  },
  eraseOldFailed: 'Couldn’t erase it',
  tryAgainLater: 'Try again in a moment.',
};
