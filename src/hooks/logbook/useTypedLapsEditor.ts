import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useStrings } from '../../contexts/LanguageContext';
import { formatLapTime } from '../../domain/laps/lapTime';
import { CONDITIONS } from '../../domain/rows';
import { lapTimesOf, readLapSheet, type SheetLine } from '../../domain/text/readLapSheet';
import type { Strings } from '../../i18n';
import {
  addTypedSession,
  editTypedSession,
  loadTypedSession,
  type TypedSession,
} from '../../services/logbook/typedSessions';
import { notesText } from '../forms/fields';
import { useEditor, type Editor } from '../forms/useEditor';
import { useLogbookQuery } from '../useLogbookQuery';

/** The event to add a session to, or the session to edit. */
export type TypedLapsTarget = { eventId: string; sessionId?: string };

type TypedForm = Omit<TypedSession, 'lapTimesMs'> & { lapTimesMs: string };

export function useTypedSession({
  sessionId,
}: TypedLapsTarget): UseQueryResult<TypedSession | null> {
  return useLogbookQuery(['typedSession', sessionId], async (reader) =>
    sessionId
      ? loadTypedSession(reader, sessionId)
      : { lapTimesMs: [], conditions: 'dry', notes: '' },
  );
}

function typedLapsForm(strings: Strings): z.ZodType<TypedSession, TypedForm> {
  return z.object({
    lapTimesMs: notesText(strings)
      .transform((sheet) => lapTimesOf(readLapSheet(sheet)))
      .refine((lapTimesMs) => lapTimesMs.length > 0, strings.typedLaps.needsOne),
    conditions: z.enum(CONDITIONS).nullable(),
    notes: notesText(strings),
  });
}

export function useTypedLapsEditor(
  { eventId, sessionId }: TypedLapsTarget,
  session: TypedSession,
): Editor<TypedForm, TypedSession> & { lines: SheetLine[] } {
  const editor = useEditor({
    schema: typedLapsForm(useStrings()),
    initial: { ...session, lapTimesMs: session.lapTimesMs.map(formatLapTime).join('\n') },
    save: (tx, values) =>
      sessionId ? editTypedSession(tx, sessionId, values) : addTypedSession(tx, eventId, values),
  });
  const sheet = useDeferredValue(useWatch({ control: editor.form.control, name: 'lapTimesMs' }));
  return { ...editor, lines: useMemo(() => readLapSheet(sheet), [sheet]) };
}
