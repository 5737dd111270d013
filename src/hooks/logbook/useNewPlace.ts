import { z } from 'zod';
import { useStrings } from '../../contexts/LanguageContext';
import { ensurePlace } from '../../services/logbook/places';
import { useEditor, type Editor } from '../forms/useEditor';
import { placeNameFields, type PlaceNames } from './placeNameFields';

export function useNewPlace(onAdded: (layoutId: string) => void): Editor<PlaceNames, PlaceNames> {
  return useEditor({
    schema: z.object(placeNameFields(useStrings())),
    initial: { trackName: '', layoutName: '' },
    save: (tx, names) => ensurePlace(tx, { ...names, line: null }),
    afterSave: onAdded,
  });
}
