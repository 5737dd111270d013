import { CONDITIONS } from '../../domain/rows';
import { likeliestRival } from '../../domain/setups/rivals';
import type { ComparedEvent, SheetEvent } from '../../domain/setups/sheet';
import { getRow } from '../database/rows';
import type { Reader } from '../database/schema';
import { listSheetEvents } from './sheets';

export interface ChosenSheets {
  /** Left out, it is the likeliest rival of `toId`. */
  fromId?: string;
  toId: string;
}

export interface SheetComparison {
  choices: SheetEvent[];
  /** Null when the logbook has no other sheet. */
  from: ComparedEvent | null;
  to: ComparedEvent;
}

async function withSheet(reader: Reader, event: SheetEvent): Promise<ComparedEvent> {
  const driven = await reader.query
    .selectFrom('countedLaps')
    .select('conditions')
    .distinct()
    .where('eventId', '=', event.eventId)
    .execute();
  return {
    ...event,
    sheet: await getRow(reader, 'setups', event.eventId),
    conditions: CONDITIONS.filter((each) => driven.some((laps) => laps.conditions === each)),
  };
}

export async function loadSheetComparison(
  reader: Reader,
  { fromId, toId }: ChosenSheets,
): Promise<SheetComparison | null> {
  const choices = await listSheetEvents(reader);
  const to = choices.find(({ eventId }) => eventId === toId);
  if (!to) return null;
  const from = choices.find(({ eventId }) => eventId === fromId) ?? likeliestRival(to, choices);
  return {
    choices,
    from: from && (await withSheet(reader, from)),
    to: await withSheet(reader, to),
  };
}
