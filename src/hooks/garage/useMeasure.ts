import { z } from 'zod';
import { useStrings } from '../../contexts/LanguageContext';
import { parseDecimal } from '../../domain/text/parseDecimal';
import type { MeasuredPart } from '../../domain/wear/wear';
import { measurePart } from '../../services/garage/partChanges';
import { optionalNumber } from '../forms/fields';
import { useEditor, type Editor } from '../forms/useEditor';
import { useDialogs } from '../useDialogs';
import { MEASUREMENT_RANGE } from './partSchema';

export function useMeasure(
  part: MeasuredPart,
  afterSave: () => void,
): Editor<{ value: string }, { value: number }> {
  const strings = useStrings();
  const { common, garage } = strings;
  const dialogs = useDialogs();
  const editor = useEditor({
    schema: z.object({
      value: optionalNumber(strings, MEASUREMENT_RANGE).pipe(z.number(common.form.required)),
    }),
    initial: { value: '' },
    save: (tx, { value }) => measurePart(tx, part.id, value),
    afterSave,
  });

  function confirmRise(value: number): Promise<boolean> {
    const { amount } = garage.wear;
    return dialogs.confirm({
      title: garage.measure.roseTitle,
      message: garage.measure.roseMessage(
        amount(value, part.unit),
        amount(part.currentValue, part.unit),
      ),
      confirmLabel: garage.measure.roseConfirm,
    });
  }

  /** Parts don't grow, and a slip of the thumb would promise hours that aren't there. */
  async function submit(): Promise<void> {
    const value = parseDecimal(editor.form.getValues('value'));
    if (value !== null && value > part.currentValue && !(await confirmRise(value))) return;
    await editor.submit();
  }

  return { ...editor, submit };
}
