export const compare = {
  title: 'Lap compare',
  chooseTitle: 'Choose laps',
  chooseHint: (place: string): string => `Two to four laps from any sessions at ${place}.`,
  chosenCount: (count: number): string => `${count} chosen`,
  chooseMore: (count: number): string => `Choose ${count} more ${count === 1 ? 'lap' : 'laps'}`,
  compareCount: (count: number): string => `Compare ${count} laps`,
  changeLaps: 'Change laps',
  againstPersonalBest: 'Against my personal best',
  againstFastestTraced: 'Against my fastest lap with a trace',
  nothingTitle: 'No laps to compare yet',
  nothingMessage:
    'Record or import a session at this layout. Typed times have no trace, and traces stay on the phone that made them.',
  importSession: 'Import a session',

  view: 'View',
  views: { overlay: 'Overlay', sideBySide: 'Side by side' },
  reference: 'Reference',
  lapToExplain: 'Lap to set against the reference',
  pair: (lap: string, reference: string): string => `${lap} vs ${reference}`,
  swap: 'Swap',
  otherLine: (letter: string): string => `Lap ${letter} has another start/finish line`,
  otherLineMessage: 'Its delta means little. Open its session and set the line again.',
  sectors: 'Sectors',

  whereTheTimeWent: 'Where the time went',
  noCornerStandsOut: 'No corner cost more time than GPS can tell apart.',
  coarseRate: 'Braking points need GPS of 5 Hz or more in both laps.',
  corner: (number: number): string => `Corner ${number}`,
  seconds: (figure: string): string => `${figure} s`,
  braked: (distance: string, isEarlier: boolean): string =>
    `Braked ${distance} ${isEarlier ? 'earlier' : 'later'}`,
  atApex: (speed: string, isSlower: boolean): string =>
    `${speed} ${isSlower ? 'slower' : 'faster'} at the apex`,
  atExit: (speed: string, isSlower: boolean): string =>
    `${speed} ${isSlower ? 'slower' : 'faster'} at the exit`,
  line: (distance: string, isShorter: boolean): string =>
    `${distance} ${isShorter ? 'shorter' : 'longer'} line`,
  noOneCause: 'No single cause stands out.',
  sentence: (clauses: readonly string[]): string => `${clauses.join(', ')}.`,
};
