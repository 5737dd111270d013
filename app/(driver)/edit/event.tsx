export { EventEditorScreen as default } from '../../../src/screens/logbook/EventEditorScreen';
