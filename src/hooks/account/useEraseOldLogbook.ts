import { useStrings } from '../../contexts/LanguageContext';
import { useServices } from '../../contexts/ServicesContext';

/** Offers to erase what a deleted account left on this phone. */
export function useEraseOldLogbook(): () => Promise<void> {
  const { account, device } = useServices();
  const strings = useStrings().account;

  return async () => {
    const question = { ...strings.eraseOldQuestion, isDestructive: true };
    if (!(await device.dialogs.confirm(question))) return;
    await account
      .eraseOldLogbook()
      .catch(() => device.dialogs.alert(strings.eraseOldFailed, strings.tryAgainLater));
  };
}
