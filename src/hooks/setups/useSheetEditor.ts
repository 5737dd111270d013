import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { sheetOf, type EditedSheet } from '../../domain/setups/sheet';
import { deleteSheet, saveSheet, type OpenedSheet } from '../../services/setups/sheets';
import { useEditor, type Editor } from '../forms/useEditor';
import { useDeleteAndLeave } from '../useDeleteAndLeave';
import { sheetSchema, typedSheet, type TypedSheet } from './sheetSchema';

export interface SheetEditor extends Editor<TypedSheet, EditedSheet> {
  opened: OpenedSheet;
  remove(): Promise<void>;
}

export function useSheetEditor(eventId: string, loaded: OpenedSheet): SheetEditor {
  const strings = useStrings();
  // A sync may change the pressure unit meanwhile, but the fields stay in the one they opened in.
  const [opened] = useState(loaded);
  const { pressureUnit } = opened;
  const { sheet } = loaded;
  const editor = useEditor({
    schema: sheetSchema(strings, pressureUnit),
    initial: typedSheet(sheet, pressureUnit),
    save: (tx, edited) => saveSheet(tx, eventId, sheetOf(edited, pressureUnit, sheet)),
  });
  const deleteAndLeave = useDeleteAndLeave(editor);

  function remove(): Promise<void> {
    const { deleteTitle: title, deleteMessage: message } = strings.setups;
    return deleteAndLeave({ title, message }, (tx) => deleteSheet(tx, eventId));
  }

  return { ...editor, opened, remove };
}
