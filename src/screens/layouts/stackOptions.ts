import type { NativeStackNavigationOptions } from 'expo-router';

/** Each screen sets its own title. Until it does, the header must not show the route's name. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerTransparent: false,
  headerBackButtonDisplayMode: 'minimal',
  orientation: 'portrait',
};
