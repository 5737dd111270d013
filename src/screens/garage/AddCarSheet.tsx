import type { ReactElement } from 'react';
import { EditorSheet } from '../../components/forms';
import { useStrings } from '../../contexts/LanguageContext';
import { useCarEditor } from '../../hooks/garage/useCarEditor';
import { CarInputs } from './CarInputs';

interface AddCarSheetProps {
  onAdded(carId: string): void;
  onClose(): void;
}

/** Adds a car without leaving the screen. It closes itself once the car is saved. */
export function AddCarSheet({ onAdded, onClose }: AddCarSheetProps): ReactElement {
  const { common, garage } = useStrings();
  const editor = useCarEditor(null, (carId) => {
    onAdded(carId);
    onClose();
  });
  return (
    <EditorSheet title={garage.addCar} saveLabel={common.add} editor={editor} onClose={onClose}>
      <CarInputs form={editor.form} />
    </EditorSheet>
  );
}
