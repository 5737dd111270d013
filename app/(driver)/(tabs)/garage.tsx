export { GarageScreen as default } from '../../../src/screens/garage/GarageScreen';
