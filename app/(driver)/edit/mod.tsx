export { ModEditorScreen as default } from '../../../src/screens/garage/ModEditorScreen';
