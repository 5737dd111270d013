import { useStrings } from '../contexts/LanguageContext';
import type { Transaction } from '../services/database/database';
import { useDialogs } from './useDialogs';
import { useLogbookWrite } from './useLogbookWrite';

/** Asks, then deletes, and says whether it did. */
export type ConfirmedDelete = (
  question: { title: string; message: string; confirmLabel?: string },
  work: (tx: Transaction) => Promise<void>,
) => Promise<boolean>;

export function useConfirmedDelete(): ConfirmedDelete {
  const dialogs = useDialogs();
  const { common } = useStrings();
  const write = useLogbookWrite();

  return async (question, work) => {
    const isConfirmed = await dialogs.confirm({
      confirmLabel: common.delete,
      isDestructive: true,
      ...question,
    });
    return isConfirmed && (await write(work)) !== null;
  };
}
