import { z } from 'zod';
import { useStrings } from '../../contexts/LanguageContext';
import { CONDITIONS, type Session } from '../../domain/rows';
import type { EventSummary } from '../../domain/summaries';
import { listEventsToOffer } from '../../services/logbook/events';
import { editSession, type SessionFields } from '../../services/timing/moving';
import { notesText } from '../forms/fields';
import { useEditor, type Editor } from '../forms/useEditor';
import { useLogbookQuery } from '../useLogbookQuery';

type SessionEditor = Editor<SessionFields, SessionFields> & { events: EventSummary[] };

export function useSessionEditor({ id, eventId, conditions, notes }: Session): SessionEditor {
  const strings = useStrings();
  const { data: events = [] } = useLogbookQuery(['eventsToOffer', eventId], (reader) =>
    listEventsToOffer(reader, [eventId]),
  );
  const editor = useEditor({
    schema: z.object({
      eventId: z.string(),
      conditions: z.enum(CONDITIONS).nullable(),
      notes: notesText(strings),
    }),
    initial: { eventId, conditions, notes },
    save: (tx, values) => editSession(tx, id, values),
  });
  return { ...editor, events };
}
