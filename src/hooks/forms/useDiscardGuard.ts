import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useDialogs } from '../useDialogs';

export interface DiscardGuard {
  /** Call just before leaving on purpose, such as after a save or a delete. */
  allowLeaving(): void;
  /** Whether the edits, if any, may be thrown away. For a sheet, which the router doesn't close. */
  confirmClosing(): Promise<boolean>;
}

/** Asks before the screen closes with unsaved edits, by button, gesture or Android's back key. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const dialogs = useDialogs();
  const { form } = useStrings().common;
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmClosing(): Promise<boolean> {
    if (!hasEdits) return true;
    return dialogs.confirm({
      title: form.discardTitle,
      message: form.discardMessage,
      confirmLabel: form.discard,
      cancelLabel: form.keepEditing,
      isDestructive: true,
    });
  }

  const stopPreventing = usePreventRemove(hasEdits && !isLeaving, async ({ repeat }) => {
    if (!(await confirmClosing())) return;
    setIsLeaving(true);
    repeat();
  });

  function allowLeaving(): void {
    setIsLeaving(true);
    stopPreventing();
  }

  return { allowLeaving, confirmClosing };
}
