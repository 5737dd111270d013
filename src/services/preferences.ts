import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/Device';
import { languageFor, locales, type LanguageChoice, type Strings } from '../i18n';
import { storedJson } from './storedJson';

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
  const saved = storedJson<PreferenceValues>(storage, 'preferences');
  const store = createStore(() => DEFAULTS);
  store.subscribe(({ theme }) => appearance.follow(theme));

  return {
    store,
    async load() {
      const values = await saved.read();
      if (values) store.setState(values);
    },
    async set(changes) {
      store.setState(changes);
      await saved.write(store.getState());
    },
    strings: () => locales[languageFor(store.getState().language, system.languageCodes())],
  };
}
