import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { SignInOutcome } from '../../services/account/account';

interface SignIn {
  isBusy: boolean;
  problem: Exclude<SignInOutcome, 'signedIn'> | null;
  start(): Promise<void>;
}

export function useSignIn(): SignIn {
  const { account } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<SignIn['problem']>(null);

  async function start(): Promise<void> {
    setIsBusy(true);
    const outcome = await account.signIn();
    setProblem(outcome === 'signedIn' ? null : outcome);
    setIsBusy(false);
  }

  return { isBusy, problem, start };
}
