import { COMPARED_LAPS } from '../../domain/analysis/loggedLap';
import { placeName } from '../../domain/names';
import type { Reader } from '../database/schema';
import type { GuidedLaps } from './lapAnalyst';
import { type FastestLap, findFastestLap, findGuideLap, findTracedLaps } from './tracedLaps';

/** The laps picked for a comparison. The first is the reference. */
export interface ChosenLaps extends GuidedLaps {
  layoutId: string;
  placeName: string;
  fastestLap: FastestLap | null;
}

export async function loadChosenLaps(
  reader: Reader,
  layoutId: string,
  lapIds: readonly string[],
): Promise<ChosenLaps | null> {
  const place = await reader.query
    .selectFrom('shownLayouts as layouts')
    .innerJoin('tracks', 'tracks.id', 'layouts.trackId')
    .select(['tracks.name as trackName', 'layouts.name as layoutName'])
    .where('layouts.id', '=', layoutId)
    .executeTakeFirst();
  if (!place) return null;

  return {
    layoutId,
    placeName: placeName(place.trackName, place.layoutName),
    laps: await findTracedLaps(reader, layoutId, lapIds.slice(0, COMPARED_LAPS.max)),
    guideLap: await findGuideLap(reader, layoutId),
    fastestLap: await findFastestLap(reader, layoutId),
  };
}
