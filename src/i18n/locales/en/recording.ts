export const recording = {
  record: 'Record',
  start: 'Start',
  track: 'Track',
  newTrack: 'New track',
  findTrack: 'Find by GPS',
  findTrackHint: 'You can start now. The track is filled in once GPS finds you.',
  newTrackHint: 'No line needed. Laps appear once you have been round.',
  trackName: 'Track name (optional)',
  unnamedTrack: (date: string): string => `New track, ${date}`,
  car: 'Car',
  joinsEvent: 'Joins today’s event.',
  startsEvent: 'Starts a new event for today.',
  speak: { title: 'Speak lap times', detail: 'While the screen is on' },
  hide: { title: 'Hide times while driving', detail: 'Neither shown nor spoken' },
  forceQuitReminder: 'Locking the phone is fine. Swiping the app away stops GPS.',

  blockers: {
    denied: {
      title: 'Location access is off',
      message: 'Stintbook times laps with GPS. Allow location in Settings to record.',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'An approximate position can’t time a lap. Turn on precise location in Settings.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Location is off for the whole phone. Turn it on in Settings to record.',
    },
  },
  whileInUse: {
    title: 'Laps may stop when the screen is off',
    message: 'To be safe, allow location all the time.',
  },
  alwaysQuestion: {
    title: 'Keep timing with the screen off?',
    message:
      'Stintbook uses your location to record laps, even when the app is closed or not in use, from Start until Stop. Your GPS trace stays on this phone. Next, allow location all the time.',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  },
  forceQuitQuestion: {
    title: 'Don’t swipe Stintbook away',
    message:
      'On iPhone, that stops GPS until you open the app again. What was recorded is kept. Locking the phone or using another app is fine.',
    confirmLabel: 'Start recording',
    cancelLabel: 'Cancel',
  },
  startFailed: { title: 'Couldn’t start recording', message: 'Check location and try again.' },

  gps: { searching: 'Finding GPS', good: 'GPS', weak: 'GPS', lost: 'No GPS' },
  weakGps: 'Weak GPS',
  weakGpsAdvice: 'Give the phone a clear view of the sky.',
  outLap: 'Out-lap',
  lapsTimed: (count: number): string => `${count} timed`,
  currentLap: 'Current lap',
  delta: 'Delta to best',
  lastLap: 'Last lap',
  timesHidden: 'Times are hidden until you stop',
  lineStatus: { searching: 'Learning the track', provisional: 'Provisional line' },
  leave: 'Leave this screen and keep recording',
  holdToStop: 'Hold to stop',
  stop: 'Stop recording',
  saving: 'Saving',
  stopFailed: 'The recording is still running. Try again.',
  nothingRecorded: {
    title: 'Nothing was recorded',
    message: 'The phone found no GPS position, so no session was saved.',
  },

  keepRecording: 'Keep recording',
  prompts: {
    twoHours: { title: 'Over 2 hours. Time to stop?', body: 'Stintbook is still recording.' },
    parked: {
      title: 'Parked for 10 minutes. Time to stop?',
      body: 'Stintbook is still recording.',
    },
  },
  saveProblems: {
    diskFull: {
      title: 'Storage is full',
      body: 'New laps aren’t saved yet. Free some space, and don’t close Stintbook.',
    },
    writeFailed: {
      title: 'Couldn’t save the latest laps',
      body: 'Stintbook keeps trying. Don’t close it.',
    },
  },

  channels: { ongoing: 'Current lap', prompt: 'Recording reminders' },
  gpsNotice: { title: 'Stintbook is using GPS', body: 'Timing your laps until you stop.' },
  lapNotice: (lap: number): string => `Recording – ${lap === 0 ? 'out-lap' : `lap ${lap}`}`,
  spoken: {
    languageCode: 'en',
    time: (minutes: number, seconds: string): string =>
      minutes === 0 ? seconds : `${minutes} ${minutes === 1 ? 'minute' : 'minutes'} ${seconds}`,
    best: (time: string): string => `${time}, best lap`,
  },
};
