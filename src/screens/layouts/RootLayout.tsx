import { Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useTheme } from '../../contexts/ThemeContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useAppReady } from '../../hooks/useAppReady';
import { palettes, type ColorScheme } from '../../theme';
import { STACK_OPTIONS } from './stackOptions';

const REGULAR = { fontFamily: 'System', fontWeight: '400' } as const;
const BOLD = { fontFamily: 'System', fontWeight: '700' } as const;

function navigationTheme(scheme: ColorScheme): Theme {
  const { brandInk, canvas, ink, hairline, slower } = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: { regular: REGULAR, medium: BOLD, bold: BOLD, heavy: BOLD },
    colors: {
      primary: brandInk,
      background: canvas,
      card: canvas,
      text: ink,
      border: hairline,
      notification: slower,
    },
  };
}

export function RootLayout(): ReactElement | null {
  const { scheme } = useTheme();
  const { isSignedIn } = useAccount();
  if (!useAppReady()) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme(scheme)}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Protected guard={isSignedIn} redirectTo="sign-in">
              <Stack.Screen name="(driver)" options={{ headerShown: false }} />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn} redirectTo="(driver)">
              <Stack.Screen name="sign-in" options={{ headerShown: false }} />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
