import type { Lap, Session } from '../rows';
import type { SheetLap } from './sheet';

/** Something that an import adds, or finds in the logbook. */
interface Planned {
  id: string;
  isNew: boolean;
}

export interface PlannedName extends Planned {
  name: string;
}

export interface PlannedLayout extends PlannedName {
  track: PlannedName;
}

export interface PlannedEvent extends Planned {
  date: string;
  layout: PlannedLayout;
  car: PlannedName | null;
}

export type StoredLap = Pick<Lap, 'number' | 'timeMs' | 'valid'>;

export interface StoredSession extends Session {
  /** In order, valid or not. */
  laps: StoredLap[];
}

export interface NewLaps {
  laps: SheetLap[];
  /** The typed session that they carry on. Null if they are a session of their own. */
  after: StoredSession | null;
}

export interface PlannedDay {
  event: PlannedEvent;
  additions: NewLaps[];
  newLapCount: number;
  /** Of the sheet's rows, new or not. */
  bestLapMs: number;
}

/** What importing a sheet would do. */
export interface HistoryPlan {
  /** Newest first. */
  days: PlannedDay[];
  layouts: PlannedLayout[];
  cars: PlannedName[];
  newLapCount: number;
  knownLapCount: number;
}
