import { useStrings } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import type { Transaction } from '../services/database/database';
import { useLogbookWrite } from './useLogbookWrite';

/** Asks, then deletes, and says whether it did. */
export type ConfirmedDelete = (
  question: { title: string; message: string; confirmLabel?: string },
  work: (tx: Transaction) => Promise<void>,
) => Promise<boolean>;

export function useConfirmedDelete(): ConfirmedDelete {
  const { dialogs } = useServices().device;
  const { common } = useStrings();
  const write = useLogbookWrite();

  return async (question, work) => {
    const isConfirmed = await dialogs.confirm({
      confirmLabel: common.delete,
      cancelLabel: common.cancel,
      isDestructive: true,
      ...question,
    });
    return isConfirmed && (await write(work)) !== null;
  };
}
