import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PublicPreview } from '../../components/share/PublicPreview';
import { Banner, Button, Loaded, Screen, Section, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { usePublicStats, useShare } from '../../hooks/share/useShare';
import { useIsOffline } from '../../hooks/useIsOnline';
import { ShareForm } from './ShareForm';

function Preview({ displayName }: { displayName: string }): ReactElement {
  const { share } = useStrings();
  const query = usePublicStats();
  return (
    <Section title={share.preview}>
      <Text variant="detail" color="inkSoft">
        {share.neverShown}
      </Text>
      <Loaded query={query}>
        {(stats) => <PublicPreview displayName={displayName} stats={stats} />}
      </Loaded>
    </Section>
  );
}

export function ShareScreen(): ReactElement {
  const { share, common } = useStrings();
  const { settings, check } = useShare();
  const isOffline = useIsOffline();

  return (
    <Screen>
      <Stack.Screen options={{ title: share.title }} />
      {isOffline && <Banner tone="info" {...share.offline} />}
      {!isOffline && check.isError && (
        <Banner tone="caution" {...share.notChecked}>
          <Button variant="secondary" label={common.tryAgain} onPress={check.refetch} />
        </Banner>
      )}
      <Loaded query={settings}>
        {(saved) => (
          <>
            <ShareForm saved={saved} />
            <Preview displayName={saved.displayName} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
