export { DriverLayout as default } from '../../src/screens/layouts/DriverLayout';

export const unstable_settings = { anchor: '(tabs)' };
