import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';
import { palettes } from '../../src/theme/colors';

function defineAccent(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (mod) => {
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: 'accent',
      value,
    });
    return mod;
  };
}

/** Gives Android's own dialogs, date picker and text handles our indigo in place of their teal. */
const withAndroidAccent: ConfigPlugin = (config) => {
  config = withAndroidColors(config, defineAccent(palettes.light.brandInk));
  config = withAndroidColorsNight(config, defineAccent(palettes.dark.brandInk));
  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/accent',
    });
    return mod;
  });
};

export default withAndroidAccent;
