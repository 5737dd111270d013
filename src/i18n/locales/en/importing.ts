import type { RefusalKind, RefusalReason } from '../../../domain/importing/importRefusal';

const refusals: Record<RefusalKind, string> = {
  unsupported: 'Unsupported file',
  noGps: 'No GPS data found',
  tooLarge: 'File too large',
};

const causes: Record<RefusalReason, string> = {
  unknownFormat:
    'This isn’t a video or a log that Stintbook knows. In your lap timer, export the session as VBO, CSV, GPX or NMEA.',
  emptyFile:
    'The file is empty. If it is in cloud storage, download it first. If it came from a card, copy it again.',
  needsExport:
    'This is an archive or an app’s own format, such as .rcz or .xrk. Unzip it, or open it in the app that made it and export VBO or CSV.',
  damagedVideo:
    'The video is damaged, often by a power cut or a copy that stopped. Copy it from the card again, or play it in the camera or car, which may repair it.',
  notOneRecording: 'These files aren’t chapters of one GoPro recording. Import them one at a time.',
  digitsLost:
    'This log’s positions or times were rounded or altered, usually by a spreadsheet, so its lap times would be wrong. Import the file as your logger wrote it.',
  unclearTimes:
    'This log’s times run backwards, start again or don’t match its speeds, so its lap times would be wrong. Export one session, unsorted, with time in seconds.',
  trimmedClip:
    'This GoPro clip was trimmed or exported, which removes its GPS data. Import the original file from the camera’s card.',
  videoWithoutTelemetry:
    'This video holds no GPS data. Phone videos and edited clips don’t. Import the original from a GoPro or from your car’s recorder.',
  cameraWithoutGps:
    'GPS was off in the camera, or it has none, as with the HERO12. Turn GPS on in its preferences, or time your next session with Record.',
  neverLocked:
    'The recorder never found satellites. Next time, switch it on a few minutes early, with a clear view of the sky.',
  noPositions:
    'This log has no positions. Export it again with the latitude and longitude channels included.',
  noTimes:
    'This log has positions but no times, as a planned route does. Export a recorded session with its time channel included.',
  logTooLarge: 'A log can be up to 256 MB. Export one session at a time, or fewer channels.',
  videoTooLarge: 'A video can be up to 64 GB. Import the original chapters, not a joined file.',
  indexTooLarge:
    'This video’s index is over the limit of 64 MB. Import the original chapters, not a joined file.',
  tooManyFixes: 'A recording can hold up to two million GPS fixes. Import one session at a time.',
};

export const importing = {
  title: 'Import',
  welcome: {
    title: 'Turn a file into laps',
    message: 'It is read on this phone. Video and GPS traces are never uploaded.',
  },
  choose: 'Choose files',
  chooseAnother: 'Choose another file',
  sources: {
    actionCam: { title: 'GoPro video', detail: 'Choose all of a session’s chapters together' },
    videoRecorder: { title: 'Car recorder video', detail: 'GM Performance Data Recorder' },
    gpsLogger: {
      title: 'VBO, CSV, GPX or NMEA log',
      detail: 'VBOX, RaceChrono, RaceBox, TrackAddict, AiM, Harry’s LapTimer and others',
    },
  },
  fromSpreadsheet: 'Lap times in a spreadsheet?',
  reading: 'Reading GPS data',
  refusals,
  causes,
  unreadable: {
    title: 'Couldn’t read the file',
    message:
      'It may be in cloud storage or on a card that was removed, or this phone may be full. Copy it to the phone and try again.',
  },

  rpm: 'RPM',
  chapterCount: (count: number): string => `${count} chapters`,
  laps: { timed: 'Laps', valid: 'Valid', more: (count: number): string => `and ${count} more` },
  notices: {
    cutOff: { title: 'The file is cut off', message: 'Everything before the cut was read.' },
    missingChapter: {
      title: 'A chapter is missing',
      message: 'Choose all of the chapters together to time the laps in between.',
    },
    unplayable: {
      title: 'Some video won’t play beside the laps',
      message: 'A time-lapse, a cut-off file or a second copy of a chapter is left out.',
    },
    skipped: {
      title: (count: number): string =>
        `${count.toLocaleString('en')} damaged ${count === 1 ? 'row' : 'rows'} skipped`,
      message: 'The laps are timed from the rest.',
    },
  },
  sameRun: {
    title: 'This run may be logged already',
    question: 'Which timing counts?',
    answers: { file: 'This file', logbook: 'The logbook’s', both: 'Both: different runs' },
    effects: {
      file: 'The other timing is kept, but leaves your bests, statistics and hours.',
      logbook: 'The file is kept, but adds nothing to your bests, statistics or hours.',
      both: 'Each adds to your bests, statistics and hours.',
    },
    unanswered: 'First choose which timing counts.',
  },
  fit: {
    doubtful: 'This file doesn’t match the event’s layout.',
    elsewhere: {
      title: (distance: number, unit: string, place: string): string =>
        `Recorded ${distance.toLocaleString('en')} ${unit} from ${place}`,
      message:
        'Check the event. These laps are timed on a line of their own, but count towards that layout’s bests.',
    },
    missesLine: {
      title: (place: string): string => `No laps on the line of ${place}`,
      message: 'This may be another layout, or that line may be misplaced.',
    },
    otherLength: {
      title: (place: string): string => `These laps aren’t the length of ${place}`,
      message: 'They may be from another layout of the track. Check the event.',
    },
  },
  line: {
    useLayouts: 'Use the layout’s line',
    scope: 'Use this line for',
    scopes: { session: 'This session only', layout: 'The whole layout' },
    isLayouts: 'Timed on the layout’s line.',
    sessionOnly: 'The layout keeps its line, and its other sessions keep their times.',
    savedToLayout: (otherCount: number): string => {
      if (otherCount === 0) return 'This line is saved to the layout, for your next sessions.';
      const others = otherCount === 1 ? '1 other session' : `${otherCount} other sessions`;
      return `This line is saved to the layout, and ${others} on this phone will be timed again.`;
    },
    noLapsTitle: 'No full lap found',
    noLapsMessage:
      'A lap runs from line to line. Put the line where the car passed at least twice.',
    retiming: 'Timing sessions again',
    confirm: 'Confirm line',
    noTrace: {
      title: 'No trace on this phone',
      message: 'Move the line on the phone that recorded or imported this session.',
    },
  },
  target: {
    title: 'Save to',
    event: 'Event',
    goesTo: (place: string, date: string): string => `Saves to ${place}, ${date}`,
    newPlace: 'New track or layout',
    undated: 'The file has no date, so check this one.',
    dated: (date: string): string => `The file is dated ${date}.`,
  },
  video: {
    keep: 'Keep the video',
    kept: 'It plays beside the graphs.',
    lapsOnly: 'Laps only. You can link the video later.',
  },
  confirm: 'Confirm',
};
