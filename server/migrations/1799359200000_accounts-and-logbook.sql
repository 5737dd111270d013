-- Up Migration

create table accounts (
  id uuid primary key default gen_random_uuid(),
  google_sub text not null unique,
  google_name text not null,
  email text not null,
  slug text constraint slug_is_unique unique,
  is_public boolean not null default false,
  -- The last number given to one of this driver's changes. Pulls resume from these numbers.
  last_seq bigint not null default 0,
  created_at timestamptz not null default now()
);

create table tokens (
  hash text primary key,
  user_id uuid not null references accounts on delete cascade,
  last_used_at timestamptz not null
);
create index on tokens (user_id);

-- A row must come back as it was sent: uuid would change an id's letter case, and timestamptz
-- would drop an instant's offset.
create domain row_id as text collate "C";
create domain instant as text;

-- Synced tables take their column names from the row schemas. They don't reference one another,
-- so a child may arrive before its parent.

create table users (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  "displayName" text not null,
  units text not null,
  "pressureUnit" text not null,
  "defaultCarId" row_id,
  primary key (user_id, id)
);
create index on users (user_id, seq);

create table tracks (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  name text not null,
  "createdAt" instant,
  primary key (user_id, id)
);
create index on tracks (user_id, seq);

create table layouts (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  "trackId" row_id not null,
  name text not null,
  "sfLat1" double precision,
  "sfLon1" double precision,
  "sfLat2" double precision,
  "sfLon2" double precision,
  "lengthM" double precision,
  primary key (user_id, id)
);
create index on layouts (user_id, seq);

create table cars (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  make text not null,
  model text not null,
  year integer,
  nickname text,
  primary key (user_id, id)
);
create index on cars (user_id, seq);

create table mods (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  "carId" row_id not null,
  name text not null,
  "installedOn" date not null,
  notes text not null,
  primary key (user_id, id)
);
create index on mods (user_id, seq);

create table consumables (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  "carId" row_id not null,
  type text not null,
  label text not null,
  axle text,
  "startValue" double precision,
  "currentValue" double precision,
  "minValue" double precision,
  unit text not null,
  "serviceLifeHours" double precision,
  "hoursAtInstall" double precision,
  "installedOn" date not null,
  "installedAt" instant,
  "measuredOn" date,
  "measuredAt" instant,
  "replacedOn" date,
  "replacedAt" instant,
  primary key (user_id, id)
);
create index on consumables (user_id, seq);

create table events (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  "layoutId" row_id not null,
  "carId" row_id,
  date date not null,
  organiser text,
  notes text not null,
  primary key (user_id, id)
);
create index on events (user_id, seq);

create table setups (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  "carId" row_id,
  "eventId" row_id not null,
  pressures json not null,
  alignment json not null,
  dampers json not null,
  wing text,
  extras json not null,
  primary key (user_id, id)
);
create index on setups (user_id, seq);

create table sessions (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  "eventId" row_id not null,
  source text not null,
  "startedAt" instant not null,
  "isStartMadeUp" boolean not null,
  state text not null,
  notes text not null,
  conditions text,
  "durationMs" bigint,
  "rateHz" double precision,
  "supersededBy" row_id,
  primary key (user_id, id)
);
create index on sessions (user_id, seq);
create index on sessions (user_id, "eventId");

create table laps (
  user_id uuid not null references accounts on delete cascade,
  seq bigint not null,
  id row_id not null,
  "updatedAt" bigint not null,
  "deletedAt" instant,
  "sessionId" row_id not null,
  number integer not null,
  "timeMs" bigint not null,
  valid boolean not null,
  "videoOffsetMs" bigint,
  "startMs" double precision,
  "invalidReason" text,
  "driverChoice" text,
  primary key (user_id, id)
);
create index on laps (user_id, seq);
create index on laps (user_id, "sessionId");
