import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { WhereDataGoes } from '../../components/account/WhereDataGoes';
import { Card, Column, ListRow, Logo, RowGroup, Screen, Section, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';

export function AboutScreen(): ReactElement {
  const router = useRouter();
  const { common, legal } = useStrings();
  const { appVersion } = useServices().device.system;

  return (
    <Screen>
      <Stack.Screen options={{ title: legal.about }} />
      <Column align="center">
        <Logo size={88} />
        <Text role="heading" variant="title">
          {common.appName}
        </Text>
        <Text variant="figureSmall" color="inkSoft">
          {legal.version(appVersion)}
        </Text>
        <Text isCentred>{legal.pitch}</Text>
      </Column>
      <Section title={legal.whereDataGoes}>
        <Card>
          <WhereDataGoes />
        </Card>
      </Section>
      <RowGroup>
        <ListRow title={legal.documents.privacy} onPress={() => router.push('/privacy')} />
        <ListRow title={legal.documents.terms} onPress={() => router.push('/terms')} />
        <ListRow title={legal.licences} onPress={() => router.push('/licences')} />
      </RowGroup>
    </Screen>
  );
}
