import { sql } from 'kysely';
import type { Reader } from './schema';

/** Triggers that note each event whose totals a write may have changed, whoever makes it. */
export const WATCH_TOTALS_SQL = `
  create temp table staleEvents (eventId text not null);
  create temp trigger eventAdded after insert on events begin
    insert into staleEvents values (new.id); end;
  create temp trigger eventChanged after update on events begin
    insert into staleEvents values (new.id); end;
  create temp trigger sessionAdded after insert on sessions begin
    insert into staleEvents values (new.eventId); end;
  create temp trigger sessionChanged after update on sessions begin
    insert into staleEvents values (old.eventId), (new.eventId); end;
  create temp trigger lapAdded after insert on laps begin
    insert into staleEvents select eventId from sessions where id = new.sessionId; end;
  create temp trigger lapChanged after update on laps begin
    insert into staleEvents select eventId from sessions where id in (old.sessionId, new.sessionId);
  end;
`;

export async function refreshEventTotals({ query }: Reader): Promise<void> {
  await sql`delete from eventTotals where eventId in staleEvents`.execute(query);
  await sql`
    insert into eventTotals (eventId, layoutId, date, lapCount, drivenMs, bestLapMs)
    select events.id, layoutId, date, count(*), sum(timeMs), min(timeMs)
    from events cross join countedLaps on countedLaps.eventId = events.id
    where events.id in staleEvents
    group by events.id`.execute(query);
  await sql`delete from staleEvents`.execute(query);
}
