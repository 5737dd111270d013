export const legal = {
  about: 'About',
  version: (version: string): string => `Version ${version}`,
  pitch: 'A free logbook for track-day drivers, with no paywall and no ads.',
  whereDataGoes: 'What goes where',
  documents: { privacy: 'Privacy policy', terms: 'Terms of use' },
  languageNote: '',
  contact: 'Contact the operator',
  licences: 'Third-party licences',
  andOthers: (count: number): string => `and ${count} more`,
};
