export { TrackEditorScreen as default } from '../../../src/screens/logbook/TrackEditorScreen';
