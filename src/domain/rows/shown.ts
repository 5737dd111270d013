/**
 * Which rows a driver sees, as SQL that both SQLite and PostgreSQL run. Each query may use those
 * before it.
 *
 * A deleted track, layout or event stays shown while something under it is undeleted, so a
 * delete never hides a session that the deleting phone hadn't seen.
 */
export const SHOWN_ROWS_SQL = {
  shownSessions: `select * from sessions where "deletedAt" is null`,
  shownEvents: `select * from events where "deletedAt" is null
    or exists (select 1 from "shownSessions" where "eventId" = events.id)`,
  shownLayouts: `select * from layouts where "deletedAt" is null
    or exists (select 1 from "shownEvents" where "layoutId" = layouts.id)`,
  shownTracks: `select * from tracks where "deletedAt" is null
    or exists (select 1 from "shownLayouts" where "trackId" = tracks.id)`,
  /** The laps behind every best time, statistic and hour on track. */
  countedLaps: `select laps.*, sessions."eventId", sessions.conditions
    from sessions join laps on laps."sessionId" = sessions.id
    where sessions."deletedAt" is null and sessions."supersededBy" is null
      and laps."deletedAt" is null and laps.valid`,
} as const;
