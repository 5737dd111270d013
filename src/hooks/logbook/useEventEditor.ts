import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { z } from 'zod';
import { useStrings } from '../../contexts/LanguageContext';
import type { TrackEvent } from '../../domain/rows';
import type { EventSummary } from '../../domain/summaries';
import type { Strings } from '../../i18n';
import { listCars, type GarageCar } from '../../services/logbook/cars';
import { deleteEvent } from '../../services/logbook/deleting';
import { loadEvent } from '../../services/logbook/events';
import { listPlaces, type Place } from '../../services/logbook/places';
import { saveEvent } from '../../services/timing/moving';
import { notesText, optionalName } from '../forms/fields';
import { useEditor, type Editor } from '../forms/useEditor';
import { useDeleteAndLeave } from '../useDeleteAndLeave';
import { useLogbookQuery } from '../useLogbookQuery';
import { useToday } from '../useToday';

type EventValues = Pick<TrackEvent, 'date' | 'layoutId' | 'carId' | 'organiser' | 'notes'>;
type TypedEvent = Omit<EventValues, 'organiser'> & { organiser: string };

/** The event to edit or, for a new one, perhaps the layout to start with. */
export type EventEditorTarget = { eventId?: string; layoutId?: string };

export interface EventEditorData {
  /** Null for a new event. */
  event: EventSummary | null;
  places: Place[];
  likelyPlace: Place | undefined;
  cars: GarageCar[];
}

export function useEventEditorData({
  eventId,
  layoutId,
}: EventEditorTarget): UseQueryResult<EventEditorData | null> {
  return useLogbookQuery(['eventEditor', eventId, layoutId], async (reader) => {
    const event = eventId ? await loadEvent(reader, eventId) : null;
    if (eventId && !event) return null;
    const places = await listPlaces(reader);
    const likelyPlace = places.length === 1 ? places[0] : places.find(({ id }) => id === layoutId);
    return { event, places, likelyPlace, cars: await listCars(reader) };
  });
}

function eventForm(strings: Strings): z.ZodType<EventValues, TypedEvent> {
  return z.object({
    date: z.iso.date(strings.common.form.required),
    layoutId: z.string().min(1, strings.logbook.event.choosePlace),
    carId: z.string().nullable(),
    organiser: optionalName(strings),
    notes: notesText(strings),
  });
}

export function useEventEditor({
  event,
  likelyPlace,
  cars,
}: EventEditorData): Editor<TypedEvent, EventValues> & { remove(eventId: string): Promise<void> } {
  const router = useRouter();
  const strings = useStrings();
  const newEvent = {
    date: useToday(),
    layoutId: likelyPlace?.id ?? '',
    carId: cars.find((car) => car.isDefault)?.id ?? null,
    notes: '',
  };

  const editor = useEditor({
    schema: eventForm(strings),
    initial: { ...(event ?? newEvent), organiser: event?.organiser ?? '' },
    async save(tx, values) {
      const id = event?.id ?? tx.newId();
      await saveEvent(tx, { ...values, id });
      return id;
    },
    afterSave: (id) => (event ? router.back() : router.replace(`/event/${id}`)),
  });

  const deleteAndLeave = useDeleteAndLeave(editor, '/');

  function remove(eventId: string): Promise<void> {
    const { deleteTitle: title, deleteMessage: message } = strings.logbook.event;
    return deleteAndLeave({ title, message }, (tx) => deleteEvent(tx, eventId));
  }

  return { ...editor, remove };
}
