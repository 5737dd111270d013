export const legal = {
  about: 'About',
  version: (version: string): string => `Version ${version}`,
  pitch: 'A free logbook for track-day drivers, with no paywall and no ads.',
  whereDataGoes: 'What goes where',
  places: {
    phone: {
      title: 'Only on this phone',
      detail: 'GPS traces, videos and the files that you import.',
    },
    server: {
      title: 'On the Stintbook server',
      detail: 'Your logbook, garage and notes, so that they sync.',
    },
    public: {
      title: 'Public, if you turn it on',
      detail: 'Your display name, tracks, dates and lap times.',
    },
  },
  documents: { privacy: 'Privacy policy', terms: 'Terms of use' },
  languageNote: '',
  contact: 'Contact the operator',
  licences: 'Third-party licences',
  andOthers: (count: number): string => `and ${count} more`,
};
