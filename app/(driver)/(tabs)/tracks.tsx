export { TracksScreen as default } from '../../../src/screens/logbook/TracksScreen';
