const SYNCED = 'id text primary key not null, updatedAt integer not null, deletedAt text';

const firstSchema = `
  create table users (${SYNCED},
    displayName text not null, units text not null, pressureUnit text not null, defaultCarId text);
  create table tracks (${SYNCED}, name text not null, createdAt text);
  create table layouts (${SYNCED}, trackId text not null, name text not null,
    sfLat1 real, sfLon1 real, sfLat2 real, sfLon2 real, lengthM real);
  create table cars (${SYNCED}, make text not null, model text not null, year integer, nickname text);
  create table mods (${SYNCED},
    carId text not null, name text not null, installedOn text not null, notes text not null);
  create table consumables (${SYNCED},
    carId text not null, type text not null, label text not null, axle text,
    startValue real, currentValue real, minValue real, unit text not null,
    serviceLifeHours real, hoursAtInstall real, installedOn text not null, installedAt text,
    measuredOn text, measuredAt text, replacedOn text, replacedAt text);
  create table events (${SYNCED},
    layoutId text not null, carId text, date text not null, organiser text, notes text not null);
  create table setups (${SYNCED}, carId text, eventId text not null, pressures text not null,
    alignment text not null, dampers text not null, wing text, extras text not null);
  create table sessions (${SYNCED},
    eventId text not null, source text not null, startedAt text not null,
    isStartMadeUp integer not null, state text not null,
    notes text not null, conditions text, durationMs integer, rateHz real, supersededBy text);
  create table laps (${SYNCED},
    sessionId text not null, number integer not null, timeMs integer not null,
    valid integer not null, videoOffsetMs integer, startMs real, invalidReason text,
    driverChoice text);

  create index layoutsByTrack on layouts (trackId);
  create index modsByCar on mods (carId);
  create index consumablesByCar on consumables (carId, replacedOn, replacedAt);
  create index eventsByDate on events (date);
  create index eventsByLayout on events (layoutId, date, deletedAt);
  create index eventsByCar on events (carId, date);
  create index sessionsByEvent on sessions (eventId);
  create index sessionsByStart on sessions (startedAt);
  create index sessionsRecording on sessions (state) where state = 'recording';
  create index sessionsSuperseded on sessions (supersededBy) where supersededBy is not null;
  create index lapsBySession on laps (sessionId, number, timeMs, valid, deletedAt);

  create table syncItems (id integer primary key autoincrement,
    tableName text not null, rowId text not null, op text not null, updatedAt integer not null,
    attempts integer not null default 0, error text);
  create table traceChunks (sessionId text not null, position integer not null, data blob not null,
    primary key (sessionId, position));
  create table liveFixes (sessionId text not null, timestampMs real not null,
    lat real not null, lon real not null, speedMps real, accuracyM real,
    primary key (sessionId, timestampMs)) without rowid;
  create table sessionVideos (sessionId text not null, position integer not null,
    name text not null, address text, startMs real not null, durationMs real not null,
    primary key (sessionId, position));
  create table localValues (key text primary key not null, value text not null);

  create table eventTotals (eventId text primary key not null,
    layoutId text not null, carId text, date text not null,
    lapCount integer not null, drivenMs integer not null, bestLapMs integer not null,
    bestTracedLapMs integer, finestTraceHz real);
  create index eventTotalsByLayout on eventTotals (layoutId, bestLapMs, date);
  create index eventTotalsByCar on eventTotals (carId, date, drivenMs);
  create index eventTotalsByTracedLap on eventTotals (layoutId, bestTracedLapMs, date);
  create index eventTotalsByDate on eventTotals (layoutId, date, finestTraceHz);

  create trigger eraseTraceOfDeletedSession after update on sessions
  when new.deletedAt is not null begin
    delete from traceChunks where sessionId = new.id;
    delete from liveFixes where sessionId = new.id;
    delete from sessionVideos where sessionId = new.id;
  end;
`;

/** A database's `user_version` counts those it has had. Never edit one that has been released. */
export const MIGRATIONS: readonly string[] = [firstSchema];
