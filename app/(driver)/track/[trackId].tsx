export { TrackProgressScreen as default } from '../../../src/screens/progress/TrackProgressScreen';
