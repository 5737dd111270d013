import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// The test doubles that these native libraries ship.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The library's own clean-up waits a tick first, in which a loading screen updates outside `act`.
afterEach(cleanup);
