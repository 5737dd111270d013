import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';
import { useDialogs } from '../useDialogs';

/** Offers to erase what a deleted account left on this phone. */
export function useEraseOldLogbook(): () => Promise<void> {
  const { account } = useServices();
  const dialogs = useDialogs();
  const strings = useStrings().account;

  return async () => {
    const question = { ...strings.eraseOldQuestion, isDestructive: true };
    if (!(await dialogs.confirm(question))) return;
    await account
      .eraseOldLogbook()
      .catch(() => dialogs.alert(strings.eraseOldFailed, strings.tryAgainLater));
  };
}
