export { EventScreen as default } from '../../../src/screens/logbook/EventScreen';
