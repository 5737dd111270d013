import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useStrings } from '../../contexts/LanguageContext';
import { lineOf, type TimingLine } from '../../domain/laps/timingLine';
import { isSameName, placeName } from '../../domain/names';
import type { Strings } from '../../i18n';
import { deleteLayout, deleteTrack } from '../../services/logbook/deleting';
import {
  editPlace,
  ensurePlace,
  listPlaces,
  type NewPlace,
  type Place,
} from '../../services/logbook/places';
import { findTracedSessionId } from '../../services/logbook/traces';
import { useEditor, type Editor } from '../forms/useEditor';
import { useDeleteAndLeave } from '../useDeleteAndLeave';
import { useLogbookQuery } from '../useLogbookQuery';
import { placeNameFields } from './placeNameFields';

/** A layout to edit, or a track to add a layout to. With neither, the track is new. */
export type TrackEditorTarget = { layoutId?: string; trackId?: string };

export interface TrackEditorData {
  /** Null for a new layout. */
  place: Place | null;
  trackName: string;
  otherPlaces: Place[];
  /** Where there is a trace, the line is placed on it instead, so that laps follow the line. */
  tracedSessionId: string | null;
}

interface TrackEditor extends Editor<NewPlace, NewPlace> {
  isOnlyLayout: boolean;
  remove(place: Place): Promise<void>;
}

export function useTrackEditorData({
  layoutId,
  trackId,
}: TrackEditorTarget): UseQueryResult<TrackEditorData | null> {
  return useLogbookQuery(['trackEditor', layoutId, trackId], async (reader) => {
    const places = await listPlaces(reader);
    const place = places.find(({ id }) => id === layoutId) ?? null;
    if (layoutId && !place) return null;
    return {
      place,
      trackName: (place ?? places.find((other) => other.trackId === trackId))?.trackName ?? '',
      otherPlaces: places.filter((other) => other !== place),
      tracedSessionId: place && (await findTracedSessionId(reader, place.id)),
    };
  });
}

function trackForm(
  strings: Strings,
  { place, otherPlaces }: TrackEditorData,
): z.ZodType<NewPlace, NewPlace> {
  function isFree(typed: NewPlace): boolean {
    const hasTheseNames = ({ trackName, name }: Place): boolean =>
      isSameName(trackName, typed.trackName) && isSameName(name, typed.layoutName);
    return (place !== null && hasTheseNames(place)) || !otherPlaces.some(hasTheseNames);
  }
  return z
    .object({ ...placeNameFields(strings), line: z.custom<TimingLine | null>() })
    .refine(isFree, { path: ['layoutName'], error: strings.logbook.tracks.layoutExists });
}

export function useTrackEditor(data: TrackEditorData): TrackEditor {
  const { place, trackName, otherPlaces, tracedSessionId } = data;
  const strings = useStrings();
  const isOnlyLayout = !otherPlaces.some((other) => other.trackId === place?.trackId);

  const editor = useEditor({
    schema: trackForm(strings, data),
    initial: { trackName, layoutName: place?.name ?? '', line: place && lineOf(place) },
    async save(tx, typed) {
      if (!place) await ensurePlace(tx, typed);
      else await editPlace(tx, place, { ...typed, line: tracedSessionId ? undefined : typed.line });
    },
  });

  const deleteAndLeave = useDeleteAndLeave(editor, '/tracks');

  function remove({ id, trackId, name }: Place): Promise<void> {
    const { deleteTitle, deleteMessage: message } = strings.logbook.tracks;
    const title = deleteTitle(isOnlyLayout ? trackName : placeName(trackName, name));
    return deleteAndLeave({ title, message }, (tx) =>
      isOnlyLayout ? deleteTrack(tx, trackId) : deleteLayout(tx, id),
    );
  }

  return { ...editor, isOnlyLayout, remove };
}
