export { CarEditorScreen as default } from '../../../src/screens/garage/CarEditorScreen';
