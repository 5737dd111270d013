import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';

/**
 * Asks before the screen closes with unsaved edits, whether by button, gesture or Android's back
 * key. Call the function returned just before leaving on purpose.
 */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const { dialogs } = useServices().device;
  const { form } = useStrings().common;
  const [isLeaving, setIsLeaving] = useState(false);

  const stopPreventing = usePreventRemove(hasEdits && !isLeaving, async ({ repeat }) => {
    const shouldDiscard = await dialogs.confirm({
      title: form.discardTitle,
      message: form.discardMessage,
      confirmLabel: form.discard,
      cancelLabel: form.keepEditing,
      isDestructive: true,
    });
    if (!shouldDiscard) return;
    setIsLeaving(true);
    repeat();
  });

  return () => {
    setIsLeaving(true);
    stopPreventing();
  };
}
