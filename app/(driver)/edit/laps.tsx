export { TypedLapsScreen as default } from '../../../src/screens/logbook/TypedLapsScreen';
