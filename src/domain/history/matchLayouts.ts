import { groupBy } from '../groupBy';
import { nameKey } from '../names';
import type { PlannedLayout, PlannedName } from './plan';

/** The same whether a sheet has `Brands Hatch (Indy)` in one cell or in two. */
export function placeKey(trackName: string, layoutName = ''): string {
  return nameKey(`${trackName} ${layoutName}`.replace(/[()·–-]/g, ' '));
}

/** Makes a function that gives the layout that a row names: a stored one, or else a new one. */
export function createLayoutMatcher(
  stored: { tracks: PlannedName[]; layouts: PlannedLayout[] },
  newId: () => string,
): (trackName: string, layoutName: string) => PlannedLayout {
  const tracks = new Map(stored.tracks.map((track) => [placeKey(track.name), track]));
  const layouts = new Map(
    stored.layouts.map((each) => [placeKey(each.track.name, each.name), each]),
  );
  const storedByTrack = groupBy(stored.layouts, ({ track }) => placeKey(track.name));

  function trackNamed(name: string): PlannedName {
    const track = tracks.get(placeKey(name)) ?? { id: newId(), isNew: true, name };
    tracks.set(placeKey(name), track);
    return track;
  }

  /** Among several layouts a guess would mix their times, so the row gets one without a name. */
  function onlyLayoutOf(trackKey: string): PlannedLayout | undefined {
    const ofTrack = storedByTrack.get(trackKey);
    return ofTrack?.length === 1 ? ofTrack[0] : undefined;
  }

  return (trackName, name) => {
    const key = placeKey(trackName, name);
    const known = layouts.get(key) ?? onlyLayoutOf(key);
    if (known) return known;
    const layout = { id: newId(), isNew: true, name, track: trackNamed(trackName) };
    layouts.set(key, layout);
    return layout;
  };
}
