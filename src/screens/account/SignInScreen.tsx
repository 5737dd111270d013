import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CircuitArt } from '../../components/account/CircuitArt';
import { WhereDataGoes } from '../../components/account/WhereDataGoes';
import { Banner, Button, Column, Logo, Row, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useSignIn } from '../../hooks/account/useSignIn';
import { space, typeSize } from '../../theme';

export function SignInScreen(): ReactElement {
  const { account, common, legal } = useStrings();
  const { isBusy, problem, start } = useSignIn();
  const router = useRouter();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.story}>
        <Row>
          <Logo size={40} />
          <Text variant="heading">{common.appName}</Text>
        </Row>
        <CircuitArt />
        <Column>
          <Text role="heading" variant="title" style={styles.headline}>
            {account.headline}
          </Text>
          <Text color="inkSoft">{account.pitch}</Text>
        </Column>
        <WhereDataGoes />
      </ScrollView>

      <Column style={styles.actions}>
        {problem && <Banner tone="caution" {...account.problems[problem]} />}
        <Button
          size="large"
          icon="logo-google"
          label={account.signIn}
          isBusy={isBusy}
          onPress={start}
        />
        <Row wraps style={styles.links}>
          {(['privacy', 'terms'] as const).map((page) => (
            <Button
              key={page}
              variant="quiet"
              size="small"
              label={legal.documents[page]}
              onPress={() => router.push(`/${page}`)}
            />
          ))}
        </Row>
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  story: { flexGrow: 1, padding: space.wide, gap: space.wide },
  headline: { fontSize: typeSize.figure, lineHeight: 44, letterSpacing: -1 },
  actions: { paddingHorizontal: space.wide },
  links: { justifyContent: 'center' },
});
