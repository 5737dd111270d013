import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const common = {
  appName: 'Stintbook',
  tabs: { home: 'Home', tracks: 'Tracks', garage: 'Garage', settings: 'Settings' },

  save: 'Save',
  add: 'Add',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  showMore: 'Show more',
  openSettings: 'Open settings',
  tryAgain: 'Try again',
  loading: 'Loading',
  noCar: 'No car',
  notes: 'Notes',
  notesHint: 'Private. Never on your public page.',
  none: '—',

  date: (isoDate: string): string => format(parseISO(isoDate), 'd MMM yyyy'),
  time: (isoInstant: string): string => format(parseISO(isoInstant), 'HH:mm'),
  lapCount: (count: number): string =>
    `${count.toLocaleString('en')} ${count === 1 ? 'lap' : 'laps'}`,
  lapName: (number: number): string => (number === 0 ? 'Out' : `Lap ${number}`),
  bestLap: 'Best lap',
  personalBest: 'Personal best',
  conditionsLabel: 'Conditions',
  conditions: { dry: 'Dry', damp: 'Damp', wet: 'Wet' },
  sources: {
    live: 'Phone GPS',
    videoRecorder: 'Car recorder',
    actionCam: 'GoPro',
    gpsLogger: 'GPS logger',
    manual: 'Typed times',
  },
  timedWith: (source: string, rateHz: number | null): string =>
    rateHz === null ? source : `${source}, ${rateHz} Hz`,
  invalidReasons: {
    outLap: 'Out-lap',
    gpsGap: 'GPS gap',
    stop: 'Stopped',
    distance: 'Unusual distance',
    tooSlow: 'Over 3× the median',
  },

  form: {
    required: 'Fill this in.',
    choose: 'Choose…',
    tooLong: (limit: number): string => `Use at most ${limit.toLocaleString('en')} characters.`,
    notANumber: 'Type a number, such as 32.5.',
    outOfRange: (min: number, max: number): string => `Type a number from ${min} to ${max}.`,
    hasErrors: 'Check the marked fields.',
    discardTitle: 'Discard changes?',
    discardMessage: 'What you typed here hasn’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },

  errors: {
    saveFailed: 'Couldn’t save',
    nothingChanged: 'Nothing was changed. Try again.',
    diskFull: 'This phone’s storage is full. Free some space and try again.',
    loadFailed: 'Couldn’t load this',
    crashTitle: 'Something went wrong',
    logbookIsSafe: 'Your logbook is still stored on this phone.',
    notFoundTitle: 'This isn’t in your logbook',
    notFoundMessage: 'It may have been deleted, here or on another phone.',
    goHome: 'Go to Home',
  },
};
