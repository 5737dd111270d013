import { sql } from 'kysely';
import { publicStatsOf, type PublicStats } from '../../domain/progress/publicStats';
import type { ShareReply, ShareRequest } from '../../domain/wire';
import type { Database } from '../database/database';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import type { Reader } from '../database/schema';
import { editDriver, loadDriver } from '../logbook/driver';
import type { Sync } from '../sync/sync';
import type { Account } from './account';
import { ServerError } from './serverError';

const SHARE_KEY = 'share';
const NOT_SHARED: ShareReply = { slug: null, isPublic: false, url: null };

export type ShareSettings = ShareReply & { displayName: string };
export type WantedShare = ShareRequest & { displayName: string };

/** The link as the server last gave it, so that it can be copied without a signal. */
async function lastKnownShare(reader: Reader): Promise<ShareReply> {
  return (await readLocalValue<ShareReply>(reader, SHARE_KEY)) ?? NOT_SHARED;
}

async function isLastKnown(reader: Reader, share: ShareReply): Promise<boolean> {
  const known = await lastKnownShare(reader);
  return share.url === known.url && share.isPublic === known.isPublic;
}

async function remember(database: Database, share: ShareReply): Promise<void> {
  if (await isLastKnown(database, share)) return;
  await database.write((tx) => writeLocalValue(tx, SHARE_KEY, share));
}

export async function refreshShare(account: Account, database: Database): Promise<ShareReply> {
  const before = await lastKnownShare(database);
  const share = await account.callServer(database.userId, (server) => server.loadShare());
  // A slow answer must not undo what the driver saved while it was on its way.
  if (await isLastKnown(database, before)) await remember(database, share);
  return share;
}

export async function loadShareSettings(reader: Reader): Promise<ShareSettings> {
  const { displayName } = await loadDriver(reader);
  return { ...(await lastKnownShare(reader)), displayName };
}

/** Until the display name is there, the page would show the one before it, or the Google name. */
async function sendDisplayName(sync: Sync): Promise<void> {
  await sync.syncNow();
  const { waiting } = sync.store.getState().queue;
  if (waiting.some(({ table }) => table === 'users')) throw new ServerError('unreachable');
}

/** A new display name alone is saved without a signal. The link and the switch need the server. */
export async function saveShareSettings(
  { account, sync }: { account: Account; sync: Sync },
  database: Database,
  { displayName, slug, isPublic }: WantedShare,
): Promise<'saved' | 'slugNeeded' | 'slugInUse'> {
  const before = await loadShareSettings(database);
  if (slug === '' && (isPublic || before.slug !== null)) return 'slugNeeded';
  if (displayName !== before.displayName) {
    await database.write((tx) => editDriver(tx, { displayName }));
  }
  if (slug === (before.slug ?? '') && isPublic === before.isPublic) return 'saved';

  if (isPublic) await sendDisplayName(sync);
  const share = await account.callServer(database.userId, (server) =>
    server.saveShare({ slug, isPublic }),
  );
  if (share === 'slugInUse') return share;
  await remember(database, share);
  return 'saved';
}

/** The figures of the public page, from this phone's logbook. */
export async function loadPublicStats({ query }: Reader): Promise<PublicStats> {
  const events = await query
    .selectFrom('eventTotals')
    .innerJoin('layouts', 'layouts.id', 'eventTotals.layoutId')
    .innerJoin('tracks', 'tracks.id', 'layouts.trackId')
    .select(['tracks.name as trackName', 'layoutId', 'layouts.name as layoutName', 'date'])
    .select(
      sql<string>`(select json_group_array(timeMs) from countedLaps
        where countedLaps.eventId = eventTotals.eventId)`.as('lapTimesMs'),
    )
    .execute();
  return publicStatsOf(
    events.map((event) => ({ ...event, lapTimesMs: JSON.parse(event.lapTimesMs) })),
  );
}
