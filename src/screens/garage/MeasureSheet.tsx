import type { ReactElement } from 'react';
import { EditorSheet, FormText } from '../../components/forms';
import { useStrings } from '../../contexts/LanguageContext';
import type { MeasuredPart } from '../../domain/wear/wear';
import { useMeasure } from '../../hooks/garage/useMeasure';

interface MeasureSheetProps {
  part: MeasuredPart;
  onClose(): void;
}

export function MeasureSheet({ part, onClose }: MeasureSheetProps): ReactElement {
  const { measure, wear } = useStrings().garage;
  const editor = useMeasure(part, onClose);
  return (
    <EditorSheet title={measure.action} editor={editor} onClose={onClose}>
      <FormText
        control={editor.form.control}
        name="value"
        label={measure.field(part.unit)}
        hint={measure.hint(wear.amount(part.currentValue, part.unit))}
        keyboardType="decimal-pad"
        autoFocus
        onSubmitEditing={editor.submit}
      />
    </EditorSheet>
  );
}
