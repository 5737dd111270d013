export { RecordScreen as default } from '../../src/screens/recording/RecordScreen';
