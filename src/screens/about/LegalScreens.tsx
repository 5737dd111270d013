import { Stack, useRouter, type ExternalPathString } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, Button, Screen, Section, Text } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { LEGAL_DOCUMENTS } from '../../domain/legal';

function LegalScreen({ name }: { name: 'privacy' | 'terms' }): ReactElement {
  const router = useRouter();
  const { legal } = useStrings();
  const { path, summary, sections } = LEGAL_DOCUMENTS[name];
  // Only the server knows its operator's address, and its copy of the document gives it.
  const serverCopy = (useServices().serverUrl + path) as ExternalPathString;

  return (
    <Screen>
      <Stack.Screen options={{ title: legal.documents[name] }} />
      {legal.languageNote ? <Banner tone="info" title={legal.languageNote} /> : null}
      <Text>{summary}</Text>
      {sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="inkSoft">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      <Button
        variant="secondary"
        icon="open-outline"
        label={legal.contact}
        onPress={() => router.push(serverCopy)}
      />
    </Screen>
  );
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen name="privacy" />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen name="terms" />;
}
