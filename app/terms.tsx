export { TermsScreen as default } from '../src/screens/about/LegalScreens';
