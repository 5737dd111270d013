export const settings = {
  unnamedDriver: 'Driver',
  publicPage: 'Public page',
  publicPageDetail: 'Share your best laps with a link',

  units: 'Units',
  speed: 'Speed',
  pressure: 'Pressure',

  display: 'Display',
  theme: 'Theme',
  themes: { system: 'Auto', dark: 'Dark', light: 'Light' },
  language: 'Language',
  languages: { system: 'Auto', en: 'English', ja: '日本語' },

  recording: 'Recording',

  yourData: 'Your data',
  exportAll: 'Export all data',
  exportAllDetail: 'Save an archive, or restore one',
  importHistoryDetail: 'Lap times from a spreadsheet',

  about: 'About Stintbook',
};
