import type { ReactElement } from 'react';
import { EditorSheet } from '../../components/forms';
import { PlaceNameFields } from '../../components/logbook/PlaceNameFields';
import { useStrings } from '../../contexts/LanguageContext';
import { useNewPlace } from '../../hooks/logbook/useNewPlace';

interface AddPlaceSheetProps {
  onAdded(layoutId: string): void;
  onClose(): void;
}

export function AddPlaceSheet({ onAdded, onClose }: AddPlaceSheetProps): ReactElement {
  const { common, logbook } = useStrings();
  const editor = useNewPlace(onAdded);
  return (
    <EditorSheet
      title={logbook.tracks.add}
      saveLabel={common.add}
      editor={editor}
      onClose={onClose}
    >
      <PlaceNameFields control={editor.form.control} />
    </EditorSheet>
  );
}
