export const typedLaps = {
  addTitle: 'Add session',
  editTitle: 'Edit lap times',
  times: 'Lap times',
  timesHint: 'One a line: just your best, or a column pasted from a timing sheet.',
  needsOne: 'Type at least one lap time, such as 1:58.432.',
  read: (count: number): string => `${count} ${count === 1 ? 'lap' : 'laps'} read`,
  leftOut: (count: number): string =>
    `${count} ${count === 1 ? 'line' : 'lines'} couldn’t be read, and will be left out`,
  line: (lineNumber: number, problem: string): string => `Line ${lineNumber}: ${problem}`,
  problems: {
    heading: 'a heading, skipped',
    noTime: 'not a lap time from 0:10 to 30:00',
    severalTimes: 'several times; keep only the lap’s',
  },
};
