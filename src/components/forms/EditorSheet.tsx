import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { Button, Sheet } from '../ui';

interface EditorSheetProps {
  title: string;
  /** Left out, the button reads Save. */
  saveLabel?: string;
  editor: { isSaving: boolean; submit(): void; confirmClosing(): Promise<boolean> };
  onClose(): void;
  children: ReactNode;
}

/** A short form over the screen that needs its result. */
export function EditorSheet({
  title,
  saveLabel,
  editor,
  onClose,
  children,
}: EditorSheetProps): ReactElement {
  const { common } = useStrings();

  async function close(): Promise<void> {
    if (await editor.confirmClosing()) onClose();
  }

  return (
    <Sheet title={title} onClose={close}>
      {children}
      <Button label={saveLabel ?? common.save} isBusy={editor.isSaving} onPress={editor.submit} />
    </Sheet>
  );
}
