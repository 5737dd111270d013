export { CompareSetupsScreen as default } from '../../src/screens/setups/CompareSetupsScreen';
