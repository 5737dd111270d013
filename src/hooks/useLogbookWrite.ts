import { useStrings } from '../contexts/LanguageContext';
import { useDatabase } from '../contexts/ServicesContext';
import { CancelledError } from '../domain/longJob';
import type { Transaction } from '../services/database/database';
import { useDialogs } from './useDialogs';

/** Gives the work's result, or null if it was cancelled or failed. The driver is told of a failure. */
type LogbookWrite = <Result>(
  work: (tx: Transaction) => Promise<Result>,
) => Promise<{ result: Result } | null>;

export function useLogbookWrite(): LogbookWrite {
  const database = useDatabase();
  const dialogs = useDialogs();
  const { errors } = useStrings().common;

  return async (work) => {
    try {
      return { result: await database.write(work) };
    } catch (error) {
      if (error instanceof CancelledError) return null;
      console.warn(error);
      dialogs.alertFailure(errors.saveFailed, error);
      return null;
    }
  };
}
