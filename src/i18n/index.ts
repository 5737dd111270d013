import { en } from './locales/en';
import { ja } from './locales/ja';

export const locales = { en, ja };

export type Strings = typeof en;
export type Language = keyof typeof locales;
export type LanguageChoice = Language | 'system';

/** The driver's choice, else the first of the phone's languages that we have, else English. */
export function languageFor(choice: LanguageChoice, phoneCodes: readonly string[]): Language {
  if (choice !== 'system') return choice;
  return phoneCodes.find((code): code is Language => code in locales) ?? 'en';
}
