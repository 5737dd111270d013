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
  create temp trigger traceAdded after insert on traceChunks begin
    insert into staleEvents select eventId from sessions where id = new.sessionId; end;
`;

const isTraced = sql`traceChunks.sessionId is not null and startMs is not null and number > 0`;

export async function refreshEventTotals({ query }: Reader): Promise<void> {
  await sql`delete from eventTotals where eventId in staleEvents`.execute(query);
  await sql`
    insert into eventTotals (eventId, layoutId, carId, date, lapCount, drivenMs, bestLapMs,
      bestTracedLapMs, finestTraceHz)
    select events.id, layoutId, carId, date, count(*), sum(timeMs), min(timeMs),
      min(timeMs) filter (where ${isTraced}), max(ifnull(rateHz, 0)) filter (where ${isTraced})
    from events
    cross join countedLaps on countedLaps.eventId = events.id
    cross join sessions on sessions.id = countedLaps.sessionId
    left join traceChunks on traceChunks.sessionId = sessions.id and position = 0
    where events.id in staleEvents
    group by events.id`.execute(query);
  await sql`delete from staleEvents`.execute(query);
}
