export { gapColor } from '../laps/TimeGap';
