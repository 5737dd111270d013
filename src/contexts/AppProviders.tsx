import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { NativeViews } from '../device/views';
import { languageFor } from '../i18n';
import type { Services } from '../services/createServices';
import { LanguageContext } from './LanguageContext';
import { NativeViewsContext } from './NativeViewsContext';
import { ServicesContext } from './ServicesContext';
import { ThemeContext } from './ThemeContext';

interface AppProvidersProps {
  services: Services;
  views: NativeViews;
  children: ReactNode;
}

/** These sit outside the router, so that its error screen has the theme and language too. */
export function AppProviders({ services, views, children }: AppProvidersProps): ReactElement {
  const { theme, language } = useStore(services.preferences.store);
  const phoneScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  return (
    <ServicesContext value={services}>
      <NativeViewsContext value={views}>
        <ThemeContext value={theme === 'system' ? phoneScheme : theme}>
          <LanguageContext value={languageFor(language, services.device.system.languageCodes())}>
            {children}
          </LanguageContext>
        </ThemeContext>
      </NativeViewsContext>
    </ServicesContext>
  );
}
