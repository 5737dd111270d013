export { ErrorScreen as ErrorBoundary } from '../src/screens/ErrorScreen';
export { RootLayout as default } from '../src/screens/layouts/RootLayout';
