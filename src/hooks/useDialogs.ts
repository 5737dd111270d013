import { useStrings } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import type { Question } from '../device/Device';
import { isDiskFull } from '../services/database/diskFull';

/** Unless it says otherwise, a question is harmless, and Cancel declines it. */
export type ShortQuestion = Pick<Question, 'title' | 'message' | 'confirmLabel'> &
  Partial<Question>;

interface AppDialogs {
  confirm(question: ShortQuestion): Promise<boolean>;
  alert(title: string, message: string): void;
  /** Blames a full disk if it was one. Otherwise it gives `message`, or says that nothing changed. */
  alertFailure(title: string, error: unknown, message?: string): void;
}

export function useDialogs(): AppDialogs {
  const { dialogs } = useServices().device;
  const { cancel, errors } = useStrings().common;

  return {
    confirm: (question) =>
      dialogs.confirm({ cancelLabel: cancel, isDestructive: false, ...question }),
    alert: dialogs.alert,
    alertFailure: (title, error, message = errors.nothingChanged) =>
      dialogs.alert(title, isDiskFull(error) ? errors.diskFull : message),
  };
}
