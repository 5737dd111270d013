import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button, Screen } from '../ui';

interface EditorScreenProps {
  title: string;
  editor: { isSaving: boolean; submit(): void };
  children: ReactNode;
}

/** An editor's frame. Save is in the header, where the keyboard never covers it. */
export function EditorScreen({ title, editor, children }: EditorScreenProps): ReactElement {
  const { common } = useStrings();
  const headerRight = (): ReactElement => (
    <Button
      variant="quiet"
      label={common.save}
      isDisabled={editor.isSaving}
      onPress={editor.submit}
    />
  );
  return (
    <Screen>
      <Stack.Screen options={{ title, headerRight }} />
      {children}
    </Screen>
  );
}
