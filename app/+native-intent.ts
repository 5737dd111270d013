export { ignoreSignInRedirect as redirectSystemPath } from '../src/device/signInRedirect';
