export const share = {
  title: 'Share settings',
  isPublic: 'Public page',
  isOn: 'On. Anyone with the link can see it.',
  isOff: 'Off. Nobody can see it.',
  offline: {
    title: 'You’re offline',
    message: 'Connect to change your link, or to turn the page on or off.',
  },
  notChecked: {
    title: 'Can’t reach the server',
    message: 'This is how your page was set when this phone last checked.',
  },
  notSaved: 'The server couldn’t be reached. Connect and try again.',

  displayName: 'Display name',
  slug: 'Slug',
  slugPlaceholder: 'fast-lane',
  slugHint: 'The end of your link: 3 to 30 letters, digits and hyphens.',
  slugBecomes: (slug: string): string => `Your link ends in /${slug}`,
  slugInvalid: 'Use 3 to 30 letters (a–z), digits and hyphens.',
  slugNeeded: 'Choose a slug for your link.',
  slugInUse: 'Slug in use',
  saving: 'Saving…',

  copy: 'Copy link',
  copied: 'Copied',
  send: 'Share link',

  preview: 'What others see',
  neverShown: 'Notes, e-mail, cars, setups, traces and video are never shown.',
  unnamedDriver: 'A Stintbook driver',
  lead: 'Best laps and progress',
  noLaps: 'No laps yet. They will show here after the first track day.',
  totals: { tracks: 'Tracks', events: 'Events', laps: 'Laps', seasons: 'Seasons' },
};
