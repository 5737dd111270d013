import { useStrings } from '../../contexts/LanguageContext';
import type { Mod } from '../../domain/rows';
import { deleteMod, saveMod, type ModFields } from '../../services/garage/mods';
import { useEditor, type Editor } from '../forms/useEditor';
import { blankMod, modSchema, typedMod } from './carSchema';
import { useDeleteAndLeave } from '../useDeleteAndLeave';
import { useToday } from '../useToday';

type ModEditor = Editor<ModFields, ModFields> & { remove(mod: Mod): Promise<void> };

/** Edits a car's mod, or adds one when given none. */
export function useModEditor(carId: string, opened: Mod | null): ModEditor {
  const strings = useStrings();
  const today = useToday();
  const editor = useEditor({
    schema: modSchema(strings),
    initial: opened ? typedMod(opened) : blankMod(today),
    save: (tx, values) => saveMod(tx, carId, values),
  });
  const deleteAndLeave = useDeleteAndLeave(editor);

  function remove(mod: Mod): Promise<void> {
    const words = strings.garage.mod;
    const question = { title: words.deleteTitle(mod.name), message: words.deleteMessage };
    return deleteAndLeave(question, (tx) => deleteMod(tx, mod.id));
  }

  return { ...editor, remove };
}
