/** The names that a channel goes by, the better one first, as `plainName` spells them. */
export interface ChannelNames {
  time: readonly string[];
  date: readonly string[];
  lat: readonly string[];
  lon: readonly string[];
  speed: readonly string[];
  rpm: readonly string[];
  lap: readonly string[];
  /** Only for writers whose G is aligned with the car, and whose sign is known. */
  gLat: readonly string[];
  gLon: readonly string[];
  /** 0 on the rows that only repeat the last fix. */
  isNewFix: readonly string[];
  receiverRate: readonly string[];
}

export const COMMON_NAMES: ChannelNames = {
  time: [
    'absolutetime',
    'utctime',
    'timestamp',
    'unixtime',
    'datetime',
    'time',
    'gpstime',
    'timeutc',
    'utc',
    'elapsedtime',
    'elapsed',
    'sessiontime',
    'seconds',
    'millis',
  ],
  date: ['utcdate', 'date', 'gpsdate'],
  lat: ['latitude', 'gpslatitude', 'lat', 'gpslat'],
  lon: ['longitude', 'gpslongitude', 'lon', 'long', 'lng', 'gpslon', 'gpslong'],
  speed: ['gpsspeed', 'speedgps', 'speed', 'groundspeed', 'velocity', 'kph', 'kmh', 'mph'],
  rpm: ['rpm', 'enginerpm', 'enginespeed', 'ecurpm'],
  lap: ['lap', 'lapnumber', 'lapindex', 'lapcount'],
  gLat: [],
  gLon: [],
  isNewFix: ['gpsupdate'],
  receiverRate: ['deviceupdaterate'],
};

/** Where one app's or logger's CSV differs from what the common names would make of it. */
export interface CsvWriter {
  /** Found in or above the header row. */
  mark: RegExp;
  names?: Partial<ChannelNames>;
  isRightPositive?: true;
  /** Its time of day is UTC, though the column doesn't say so. */
  isUtc?: true;
  /** Its `Time` column is HHMMSS in one number. */
  packsTime?: true;
  isDayFirst?: true;
  /** Its last beacon is the end of the recording, not a crossing. */
  endsWithBeacon?: true;
  /** It has no out-lap, and begins each lap with a row on the line, timed to a hundredth. */
  startsOnLine?: true;
}

export const CSV_WRITERS: Record<string, CsvWriter> = {
  raceChrono: {
    mark: /created using racechrono/i,
    names: {
      gLat: ['lateralacc', 'lateralacceleration'],
      gLon: ['longitudinalacc', 'longitudinalacceleration'],
    },
  },
  aim: {
    mark: /aim csv file/i,
    names: { time: ['time'], gLat: ['gpslatacc'], gLon: ['gpslonacc'] },
    isRightPositive: true,
    endsWithBeacon: true,
  },
  motec: { mark: /motec csv file/i, names: { time: ['time'] }, isDayFirst: true },
  harrys: {
    mark: /harry.s gps laptimer/i,
    isUtc: true,
    startsOnLine: true,
  },
  raceCapture: {
    mark: /latitude"*\|/i,
    names: { time: ['interval', 'utc', 'time'] },
    packsTime: true,
  },
};
