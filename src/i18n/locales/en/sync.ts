export const sync = {
  title: 'Sync',
  synced: 'Synced',
  syncing: 'Syncing',
  pending: (count: number): string => `Pending ${count.toLocaleString('en')}`,
  error: 'Sync error',

  allSent: 'Your logbook is synced',
  checkedAt: (time: string): string => `Last checked at ${time}.`,
  underWay: 'Syncing now',
  problems: {
    offline: {
      title: 'You’re offline',
      message: 'Changes are saved on this phone, and sync when there’s a signal.',
    },
    unreachable: {
      title: 'Can’t reach the server',
      message: 'Changes are saved on this phone. Stintbook keeps trying.',
    },
    unavailable: {
      title: 'The server has a problem',
      message: 'Changes are saved on this phone. Stintbook keeps trying.',
    },
    signedOut: {
      title: 'Your sign-in has ended',
      message: 'The recording carries on. Sign in again after you stop it.',
    },
    refused: {
      title: 'The server refused to sync',
      message: 'Changes are saved on this phone. If this lasts, update Stintbook.',
    },
    unreadable: {
      title: 'Update Stintbook',
      message: 'The server sent something that this version can’t read.',
    },
    diskFull: {
      title: 'This phone’s storage is full',
      message: 'Free some space, and syncing will carry on.',
    },
    phone: {
      title: 'Couldn’t sync on this phone',
      message: 'Nothing is lost. If this lasts, restart Stintbook.',
    },
  },
  someRefused: 'The server refused some changes',
  refusal: (reason: string): string =>
    `They stay on this phone and are sent again with each sync. It said: “${reason}”`,

  waiting: 'Waiting to be sent',
  tables: {
    users: 'Settings',
    tracks: 'Tracks',
    layouts: 'Layouts',
    cars: 'Cars',
    mods: 'Mods',
    consumables: 'Consumables',
    events: 'Events',
    setups: 'Setups',
    sessions: 'Sessions',
    laps: 'Laps',
  },
  neverSent: 'GPS traces and video stay on this phone.',
  syncNow: 'Sync now',
};
