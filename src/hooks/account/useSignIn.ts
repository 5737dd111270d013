import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { SignInOutcome } from '../../services/account/account';
import { useIsOffline } from '../useIsOnline';
import { useAccount } from './useAccount';
import { useEraseOldLogbook } from './useEraseOldLogbook';

interface SignIn {
  isBusy: boolean;
  problem: Exclude<SignInOutcome, 'signedIn'> | 'expired' | null;
  start(): Promise<void>;
}

export function useSignIn(): SignIn {
  const { account } = useServices();
  const { hasExpired } = useAccount();
  const isOffline = useIsOffline();
  const offerToEraseOldLogbook = useEraseOldLogbook();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<SignIn['problem']>(null);
  const problem = failure ?? (hasExpired ? 'expired' : null);

  async function start(): Promise<void> {
    setIsBusy(true);
    setFailure(null);
    const outcome = await account.signIn();
    setIsBusy(false);
    if (outcome !== 'signedIn') return setFailure(outcome);
    if (account.store.getState().hasOldLogbook) await offerToEraseOldLogbook();
  }

  return { isBusy, problem: isOffline ? 'offline' : problem, start };
}
