import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { carName } from '../../domain/names';
import type { Car } from '../../domain/rows';
import { removeCar, saveCar, type CarWithMods } from '../../services/garage/cars';
import { useEditor, type Editor } from '../forms/useEditor';
import { carSchema, typedMod, type CarValues, type TypedCar } from './carSchema';
import { useDeleteAndLeave } from '../useDeleteAndLeave';

export type CarEditor = Editor<TypedCar, CarValues> & { remove(car: Car): Promise<void> };

/** Edits a car, or adds one when given none. */
export function useCarEditor(
  loaded: CarWithMods | null,
  afterSave: (carId: string) => void,
): CarEditor {
  const strings = useStrings();
  const [opened] = useState(loaded);
  const editor = useEditor({
    schema: carSchema(strings),
    initial: {
      make: loaded?.make ?? '',
      model: loaded?.model ?? '',
      year: String(loaded?.year ?? ''),
      nickname: loaded?.nickname ?? '',
      mods: opened?.mods.map(typedMod) ?? [],
    },
    save: (tx, values) => saveCar(tx, opened, values),
    afterSave,
  });
  const deleteAndLeave = useDeleteAndLeave(editor, '/garage');

  function remove(car: Car): Promise<void> {
    const words = strings.garage.car;
    return deleteAndLeave(
      {
        title: words.removeTitle(carName(car)),
        message: words.removeMessage,
        confirmLabel: words.remove,
      },
      (tx) => removeCar(tx, car.id),
    );
  }

  return { ...editor, remove };
}
