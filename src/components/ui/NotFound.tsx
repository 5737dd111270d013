import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NotFound(): ReactElement {
  const router = useRouter();
  const { errors } = useStrings().common;
  return (
    <EmptyState
      icon="trail-sign-outline"
      title={errors.notFoundTitle}
      message={errors.notFoundMessage}
    >
      <Button label={errors.goHome} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
