export { HomeScreen as default } from '../../../src/screens/logbook/HomeScreen';
