export { SessionEditorScreen as default } from '../../../src/screens/session/SessionEditorScreen';
