import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useStrings } from '../../contexts/LanguageContext';
import { FormText } from '../forms';

export function PlaceNameFields<Typed extends { trackName: string; layoutName: string }>({
  control,
}: {
  control: Control<Typed, unknown, Typed>;
}): ReactElement {
  const { tracks } = useStrings().logbook;
  return (
    <>
      <FormText
        control={control}
        name={'trackName' as FieldPath<Typed>}
        label={tracks.trackName}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name={'layoutName' as FieldPath<Typed>}
        label={tracks.layoutName}
        hint={tracks.layoutHint}
        autoCapitalize="words"
      />
    </>
  );
}
