import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/Device';
import { languageFor, locales, type LanguageChoice, type Strings } from '../i18n';

const STORAGE_KEY = 'preferences';

/** Choices that belong to this phone and not to an account. */
export interface PreferenceValues {
  theme: 'system' | 'dark' | 'light';
  language: LanguageChoice;
  speaksLapTimes: boolean;
  hidesTimes: boolean;
}

const DEFAULTS: PreferenceValues = {
  theme: 'system',
  language: 'system',
  speaksLapTimes: false,
  hidesTimes: false,
};

export interface Preferences {
  store: StoreApi<PreferenceValues>;
  load(): Promise<void>;
  set(changes: Partial<PreferenceValues>): Promise<void>;
  /** The chosen language's strings, for text that is shown without a screen. */
  strings(): Strings;
}

export function createPreferences({
  storage,
  system,
  appearance,
}: Pick<Device, 'storage' | 'system' | 'appearance'>): Preferences {
  const store = createStore(() => DEFAULTS);
  store.subscribe(({ theme }) => appearance.follow(theme));

  return {
    store,
    async load() {
      const saved = await storage.get(STORAGE_KEY);
      if (saved) store.setState(JSON.parse(saved));
    },
    async set(changes) {
      store.setState(changes);
      await storage.set(STORAGE_KEY, JSON.stringify(store.getState()));
    },
    strings: () => locales[languageFor(store.getState().language, system.languageCodes())],
  };
}
