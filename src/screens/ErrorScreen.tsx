import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Column, EmptyState, Text } from '../components/ui';
import { useStrings } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { colors } = useTheme();
  const { errors, tryAgain } = useStrings().common;
  return (
    <Column grows style={{ backgroundColor: colors.canvas }}>
      <EmptyState icon="warning-outline" title={errors.crashTitle} message={errors.logbookIsSafe}>
        <Text variant="figureSmall" color="inkSoft" isCentred selectable numberOfLines={6}>
          {error.message}
        </Text>
        <Button label={tryAgain} onPress={retry} />
      </EmptyState>
    </Column>
  );
}
