import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner, Button, EmptyState } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useSignIn } from '../../hooks/account/useSignIn';

export function SignInScreen(): ReactElement {
  const { account, common } = useStrings();
  const { isBusy, problem, start } = useSignIn();
  return (
    <SafeAreaView>
      <EmptyState icon="flag" title={common.appName} message={common.tagline}>
        <Button icon="logo-google" label={account.signIn} isBusy={isBusy} onPress={start} />
      </EmptyState>
      {problem && <Banner tone="caution" title={account.problems[problem]} />}
    </SafeAreaView>
  );
}
