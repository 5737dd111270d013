import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders } from './contexts/AppProviders';
import type { NativeViews } from './device/views';
import type { Services } from './services/createServices';

const routes = require.context('../app');

export function App({ services, views }: { services: Services; views: NativeViews }): ReactElement {
  return (
    <AppProviders services={services} views={views}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
