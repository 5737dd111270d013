import { Stack, useRouter, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { LogbookProvider } from '../../contexts/LogbookProvider';
import { useAccount } from '../../hooks/account/useAccount';
import { STACK_OPTIONS } from './stackOptions';

function CloseButton(): ReactElement {
  const router = useRouter();
  const { common } = useStrings();
  return <IconButton icon="close" color="ink" label={common.close} onPress={router.back} />;
}

function optionsOf(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('edit/')) {
    return { ...STACK_OPTIONS, presentation: 'modal', headerLeft: () => <CloseButton /> };
  }
  if (routeName === 'record') {
    // With `all`, Android ignores its rotation lock, and a hard corner could turn the screen.
    return { ...STACK_OPTIONS, headerShown: false, gestureEnabled: false, orientation: 'default' };
  }
  return { ...STACK_OPTIONS, headerShown: routeName !== '(tabs)' };
}

/** Every screen that needs a signed-in driver. */
export function DriverLayout(): ReactElement | null {
  const { driver } = useAccount();
  if (!driver) return null;

  return (
    <LogbookProvider key={driver.user.id} database={driver.database}>
      <Stack screenOptions={({ route }) => optionsOf(route.name)} />
    </LogbookProvider>
  );
}
