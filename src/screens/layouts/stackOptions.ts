import type { NativeStackNavigationOptions } from 'expo-router';

/** Each screen sets its own title. Until it does, the header must not show the route's name. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerTransparent: false,
  headerBackButtonDisplayMode: 'minimal',
  orientation: 'portrait_up',
  // From iOS 26 a swipe anywhere goes back, which would take drags from graphs and maps.
  fullScreenGestureEnabled: false,
};
