import { useRouter, type Href } from 'expo-router';
import type { DiscardGuard } from './forms/useDiscardGuard';
import { useConfirmedDelete, type ConfirmedDelete } from './useConfirmedDelete';

type DeleteAndLeave = (...what: Parameters<ConfirmedDelete>) => Promise<void>;

/** Asks, deletes what an editor holds, and goes back: to `backTo` if the screen behind is gone too. */
export function useDeleteAndLeave(editor: DiscardGuard, backTo?: Href): DeleteAndLeave {
  const router = useRouter();
  const confirmedDelete = useConfirmedDelete();

  return async (question, work) => {
    if (!(await confirmedDelete(question, work))) return;
    editor.allowLeaving();
    if (backTo) router.dismissTo(backTo);
    else router.back();
  };
}
