export { SignInScreen as default } from '../src/screens/account/SignInScreen';
