import { z } from 'zod';
import { useStrings } from '../../contexts/LanguageContext';
import { CONDITIONS, type Session } from '../../domain/rows';
import { editRow } from '../../services/database/rows';
import { notesText } from '../forms/fields';
import { useEditor, type Editor } from '../forms/useEditor';

type SessionFields = Pick<Session, 'conditions' | 'notes'>;

export function useSessionEditor({
  id,
  conditions,
  notes,
}: Session): Editor<SessionFields, SessionFields> {
  const strings = useStrings();
  return useEditor({
    schema: z.object({ conditions: z.enum(CONDITIONS).nullable(), notes: notesText(strings) }),
    initial: { conditions, notes },
    save: (tx, values) => editRow(tx, 'sessions', id, values),
  });
}
