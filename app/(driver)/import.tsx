export { ImportScreen as default } from '../../src/screens/importing/ImportScreen';
