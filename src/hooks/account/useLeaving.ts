import { useMutation } from '@tanstack/react-query';
import { useStrings } from '../../contexts/LanguageContext';
import { useDatabase, useServices } from '../../contexts/ServicesContext';
import { isServerError, ServerError } from '../../services/account/serverError';
import { findRunningSession } from '../../services/recording/sessionRows';
import { summariseQueue } from '../../services/sync/queue';
import { useDialogs, type ShortQuestion } from '../useDialogs';

interface Leaving {
  signOut(): void;
  deleteAccount(): void;
  isDeleting: boolean;
}

/** Signing out and deleting the account. Each asks first, and neither may cut a recording short. */
export function useLeaving(): Leaving {
  const { account } = useServices();
  const { alert, confirm } = useDialogs();
  const database = useDatabase();
  const strings = useStrings().account;

  async function mayLeave(question: ShortQuestion): Promise<boolean> {
    if (await findRunningSession(database)) {
      alert(strings.stopRecordingFirst.title, strings.stopRecordingFirst.message);
      return false;
    }
    return confirm(question);
  }

  const signOut = useMutation({
    async mutationFn() {
      const { total } = await summariseQueue(database);
      const isConfirmed = await mayLeave({
        title: strings.signOutTitle,
        message: total > 0 ? strings.signOutUnsent(total) : strings.signOutMessage,
        confirmLabel: strings.signOut,
      });
      if (isConfirmed) await account.signOut();
    },
    onError: () => alert(strings.signOutFailed, strings.tryAgainLater),
  });

  const deletion = useMutation({
    async mutationFn() {
      const isConfirmed = await mayLeave({ ...strings.deleteQuestion, isDestructive: true });
      if (isConfirmed) await account.deleteAccount();
    },
    onError(error) {
      if (isServerError(error, 'offline')) {
        return alert(strings.nothingDeleted, strings.deleteNeedsServer);
      }
      // Once a request has gone out, it may be only the answer that was lost.
      if (error instanceof ServerError) {
        const isSignedOut = error.problem === 'signedOut';
        return alert(
          strings.deleteUnconfirmed,
          isSignedOut ? strings.deleteNeedsSignIn : strings.deleteUnanswered,
        );
      }
      alert(strings.deleteUnfinished, strings.deleteUnfinishedMessage);
    },
  });

  return {
    signOut: signOut.mutate,
    deleteAccount: deletion.mutate,
    isDeleting: deletion.isPending,
  };
}
