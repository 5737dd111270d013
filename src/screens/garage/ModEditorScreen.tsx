import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorScreen } from '../../components/forms';
import { ModInputs } from '../../components/garage/ModInputs';
import { Button, Loaded } from '../../components/ui';
import { useStrings } from '../../contexts/LanguageContext';
import type { Mod } from '../../domain/rows';
import { useModEditor } from '../../hooks/garage/useModEditor';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { findUndeleted } from '../../services/database/rows';

function ModForm({ carId, mod }: { carId: string; mod: Mod | null }): ReactElement {
  const words = useStrings().garage.mod;
  const editor = useModEditor(carId, mod);
  return (
    <EditorScreen title={mod ? words.edit : words.add} editor={editor}>
      <ModInputs control={editor.form.control} pathOf={(field) => field} />
      {mod && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={words.delete}
          onPress={() => editor.remove(mod)}
        />
      )}
    </EditorScreen>
  );
}

function StoredModForm({ modId }: { modId: string }): ReactElement {
  const query = useLogbookQuery(['mod', modId], (reader) => findUndeleted(reader, 'mods', modId));
  return <Loaded query={query}>{(mod) => <ModForm carId={mod.carId} mod={mod} />}</Loaded>;
}

export function ModEditorScreen(): ReactElement {
  const { carId, modId } = useLocalSearchParams<{ carId: string; modId?: string }>();
  return modId ? <StoredModForm modId={modId} /> : <ModForm carId={carId} mod={null} />;
}
