import { createContext, useContext } from 'react';
import { locales, type Language, type Strings } from '../i18n';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useStrings(): Strings {
  return locales[useLanguage()];
}
