import { ARCHIVE_LIMITS } from '../../../domain/backup/archive';

const { gigabytes, traces } = ARCHIVE_LIMITS;

export const backup = {
  title: 'Export and restore',
  contents: { events: 'Events', sessions: 'Sessions', traces: 'GPS traces' },
  recordingRuns: 'Stop the recording first, then try again.',

  export: {
    title: 'Take everything with you',
    message:
      'One ZIP archive of your logbook, garage and GPS traces, with your laps as a spreadsheet.',
    noVideo: 'Video isn’t included. Keep your own copies.',
    isPrivate: 'It holds your notes and where you drove.',
    withoutRecording: 'The session that is recording now is left out.',
    action: 'Export all data',
    working: 'Packing your logbook',
    failed: 'Couldn’t export',
  },

  restore: {
    title: 'Restore from an archive',
    message: 'Adds an archive to this account, traces included. Your newer changes are kept.',
    action: 'Choose an archive',
    question: (date: string): string => `Restore the archive of ${date}?`,
    warning:
      'Where it and your logbook differ, the newer change wins. The result syncs to your other phones.',
    confirm: 'Restore',
    working: 'Restoring',
    failed: 'Nothing was restored',
    done: 'Archive restored',
    doneMessage: 'Added or brought up to date:',
    nothingNew: 'Nothing to restore',
    nothingNewMessage: 'The archive is intact, and has nothing newer than your logbook.',
  },

  refusals: {
    foreign: 'This isn’t a Stintbook archive. Choose a ZIP file made by “Export all data”.',
    cutOff: 'The archive is cut off. Let it finish downloading or copying, or export it again.',
    damaged: 'The archive is damaged. Try another copy, or export it again.',
    newerVersion: 'A newer Stintbook made this archive. Update the app, then try again.',
    tooLarge: `An archive holds at most ${gigabytes} GB and ${traces.toLocaleString('en')} traces.`,
  },

  vbo: {
    title: 'Share as VBO',
    detail: 'For Circuit Tools or a coach',
    preparing: 'Preparing the file…',
    failed: 'Couldn’t share this session',
  },
};
