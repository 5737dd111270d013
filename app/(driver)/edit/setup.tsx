export { SetupEditorScreen as default } from '../../../src/screens/setups/SetupEditorScreen';
