export { ConsumableEditorScreen as default } from '../../../src/screens/garage/ConsumableEditorScreen';
