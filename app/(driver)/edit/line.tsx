export { LineEditorScreen as default } from '../../../src/screens/timing/LineEditorScreen';
