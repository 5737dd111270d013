import { sql } from 'kysely';
import { publicStatsOf, type PublicStats } from '../../domain/publicStats';
import type { ShareReply, ShareRequest } from '../../domain/wire';
import type { Database } from '../database/database';
import { readLocalValue, writeLocalValue } from '../database/localValues';
import type { Reader } from '../database/schema';
import type { Account } from './account';

const SHARE_KEY = 'share';
const NOT_SHARED: ShareReply = { slug: null, isPublic: false, url: null };

/** The link as the server last gave it, so that it can be copied without a signal. */
export async function lastKnownShare(reader: Reader): Promise<ShareReply> {
  return (await readLocalValue<ShareReply>(reader, SHARE_KEY)) ?? NOT_SHARED;
}

async function remember(database: Database, share: ShareReply): Promise<void> {
  const known = await lastKnownShare(database);
  if (share.url === known.url && share.isPublic === known.isPublic) return;
  await database.write((tx) => writeLocalValue(tx, SHARE_KEY, share));
}

export async function refreshShare(account: Account, database: Database): Promise<ShareReply> {
  const share = await account.callServer(database.userId, (server) => server.loadShare());
  await remember(database, share);
  return share;
}

export async function saveShare(
  account: Account,
  database: Database,
  wanted: ShareRequest,
): Promise<void> {
  const share = await account.callServer(database.userId, (server) => server.saveShare(wanted));
  await remember(database, share);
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
