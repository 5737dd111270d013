import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useStrings } from '../../contexts/LanguageContext';
import type { Consumable } from '../../domain/rows';
import type { Transaction } from '../../services/database/database';
import {
  addPart,
  deletePart,
  editPart,
  replacePart,
  type PartFields,
} from '../../services/garage/partChanges';
import { useEditor, type Editor } from '../forms/useEditor';
import { partSchema, type PartContext } from './partSchema';
import { blankPart, typedPart, typedSuccessor, type TypedPart } from './typedPart';
import { useDeleteAndLeave } from '../useDeleteAndLeave';
import { useToday } from '../useToday';

export interface PartEditor
  extends Editor<TypedPart, PartFields>, Pick<TypedPart, 'type' | 'tracking'> {
  chooseType(type: Consumable['type']): void;
  remove(part: Consumable): Promise<void>;
}

export type PartTask = Omit<PartContext, 'today'> & { carId: string };

function initialOf({ edited, replaced }: PartTask, today: string): TypedPart {
  if (edited) return typedPart(edited, today);
  return replaced ? typedSuccessor(replaced, today) : blankPart(today);
}

function savePart(
  tx: Transaction,
  { carId, edited, replaced }: PartTask,
  fields: PartFields,
): Promise<unknown> {
  if (edited) return editPart(tx, edited.id, fields);
  return replaced ? replacePart(tx, replaced.id, fields) : addPart(tx, carId, fields);
}

/** Edits a part, fits its successor, or adds one. */
export function usePartEditor(task: PartTask): PartEditor {
  const strings = useStrings();
  const router = useRouter();
  const today = useToday();
  const carPage = `/car/${task.carId}` as const;
  const editor = useEditor({
    schema: partSchema(strings, { ...task, today }),
    initial: initialOf(task, today),
    save: (tx, fields) => savePart(tx, task, fields),
    afterSave: () => (task.replaced ? router.dismissTo(carPage) : router.back()),
  });
  const { control, getValues, setValue } = editor.form;
  const [type, tracking] = useWatch({ control, name: ['type', 'tracking'] });
  const deleteAndLeave = useDeleteAndLeave(editor, carPage);

  function chooseType(chosen: Consumable['type']): void {
    setValue('type', chosen, { shouldDirty: true });
    const hasFigures = getValues(['startValue', 'serviceLifeHours']).some(Boolean);
    if (!hasFigures) setValue('tracking', chosen === 'fluid' ? 'serviceLife' : 'measurement');
  }

  function remove(part: Consumable): Promise<void> {
    const { deleteTitle: title, deleteMessage: message } = strings.garage.part;
    return deleteAndLeave({ title, message }, (tx) => deletePart(tx, part.id));
  }

  return { ...editor, type, tracking, chooseType, remove };
}
