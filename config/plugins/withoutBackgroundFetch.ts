import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager declares background fetch for every app. A location task doesn't use it. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

export default withoutBackgroundFetch;
