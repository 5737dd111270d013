export { ImportHistoryScreen as default } from '../../src/screens/history/ImportHistoryScreen';
