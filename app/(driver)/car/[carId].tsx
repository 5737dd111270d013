export { CarScreen as default } from '../../../src/screens/garage/CarScreen';
