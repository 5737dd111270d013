import { useCallback } from 'react';
import { useStrings } from '../contexts/LanguageContext';
import { useDatabase, useServices } from '../contexts/ServicesContext';
import { CancelledError } from '../domain/longJob';
import type { Transaction } from '../services/database/database';
import { isDiskFull } from '../services/database/diskFull';

/** Gives the work's result, or null if it was cancelled or failed. The driver is told of a failure. */
export type LogbookWrite = <Result>(
  work: (tx: Transaction) => Promise<Result>,
) => Promise<{ result: Result } | null>;

export function useLogbookWrite(): LogbookWrite {
  const database = useDatabase();
  const { dialogs } = useServices().device;
  const { errors } = useStrings().common;

  return useCallback(
    async (work) => {
      try {
        return { result: await database.write(work) };
      } catch (error) {
        if (error instanceof CancelledError) return null;
        console.warn(error);
        dialogs.alert(
          errors.saveFailed,
          isDiskFull(error) ? errors.diskFull : errors.nothingChanged,
        );
        return null;
      }
    },
    [database, dialogs, errors],
  );
}
