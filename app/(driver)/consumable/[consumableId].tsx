export { ConsumableScreen as default } from '../../../src/screens/garage/ConsumableScreen';
