import { z } from 'zod';
import type { LineChoice } from '../../domain/laps/linePlan';
import { isSameName } from '../../domain/names';
import type { Strings } from '../../i18n';
import type { ImportDraft } from '../../services/importing/prepareImport';
import type { ImportDecision } from '../../services/importing/saveImport';
import type { ImportTarget } from '../../services/importing/target';
import type { Place } from '../../services/logbook/places';
import { optionalName } from '../forms/fields';

export function importForm(strings: Strings): z.ZodType<ImportDecision, ImportDecision> {
  const name = optionalName(strings).transform((text) => text ?? '');
  return z
    .object({
      eventId: z.string().nullable(),
      date: z.iso.date(strings.common.form.required),
      carId: z.string().nullable(),
      layoutId: z.string().nullable(),
      trackName: name,
      layoutName: name,
      line: z.custom<LineChoice>(),
      counted: z.enum(['file', 'logbook', 'both']).nullable(),
      keepsVideo: z.boolean(),
    })
    .refine(({ eventId, layoutId, trackName }) => eventId || layoutId || trackName, {
      path: ['trackName'],
      message: strings.common.form.required,
    });
}

/** Where and when a target is. The place is null for a layout that has yet to be added. */
export function resolveTarget(
  { events, places }: ImportDraft,
  target: ImportTarget,
): { place: Place | null; date: string } {
  const { layoutId, date } = events.find((event) => event.id === target.eventId) ?? target;
  const isNamed = (place: Place): boolean =>
    isSameName(place.trackName, target.trackName) && isSameName(place.name, target.layoutName);
  const place = places.find(layoutId ? ({ id }) => id === layoutId : isNamed);
  return { place: place ?? null, date };
}
