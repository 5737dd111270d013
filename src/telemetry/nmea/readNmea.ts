import { millisecondsInDay } from 'date-fns/constants';
import { parseNmeaSentence, type GGAPacket, type RMCPacket } from 'nmea-simple';
import type { ByteSource } from '../../domain/byteSource';
import type { Checkpoint } from '../../domain/longJob';
import { TraceBuilder, type RawFix } from '../../domain/traces/TraceBuilder';
import { buildOrRefuse, loggerRecording } from '../logs/loggerRecording';
import { readRows } from '../logs/readText';
import { MPS_PER } from '../logs/speedUnits';
import { createUnwrapper, unpackTimeMs } from '../logs/timeOfDay';
import type { Recording } from '../recording';

const FIX_SENTENCE = /^[A-Z]{2}(RMC|GGA),/;
const TIME_STARTS_AT = 'GPRMC,'.length;

export async function readNmea(file: ByteSource, checkpoint: Checkpoint): Promise<Recording> {
  const builder = new TraceBuilder();
  const unwrap = createUnwrapper(millisecondsInDay);
  /** Held back until the time moves on, since an RMC and a GGA of one time are one fix. */
  let fix: RawFix | null = null;
  let firstMidnightMs = NaN;
  let unreadableRows = 0;

  function readSentence(sentence: string): void {
    if (!FIX_SENTENCE.test(sentence)) return;
    const packet = parseOrNull(sentence);
    if (!packet) unreadableRows += 1;
    if (!packet || !isLocked(packet)) return;

    // nmea-simple drops an RMC's fraction of a second unless it has exactly two digits.
    const timeMs = unwrap(unpackTimeMs(parseFloat(sentence.slice(TIME_STARTS_AT))));
    if (fix?.timeMs !== timeMs) {
      if (fix) builder.add(fix);
      fix = { timeMs, lat: packet.latitude, lon: packet.longitude, speedMps: NaN };
    }
    if (packet.sentenceId === 'GGA') return;
    fix.speedMps = packet.speedKnots * MPS_PER.knot;
    firstMidnightMs ||=
      Math.round((packet.datetime.getTime() - timeMs) / millisecondsInDay) * millisecondsInDay;
  }

  const { isCutOff } = await readRows(file, checkpoint, {
    headerLines: 0,
    // Fast loggers cut a sentence short and run the next onto the same line.
    read: (row) => row.split('$').forEach(readSentence),
    isWhole: (row) => /\*[\dA-F]{2}\s*$/i.test(row),
  });
  if (fix) builder.add(fix);

  const built = buildOrRefuse(builder);
  const startedAtMs = firstMidnightMs + built.firstFixMs;
  return loggerRecording(built, { format: 'nmea', startedAtMs, unreadableRows, isCutOff });
}

/** Null for a sentence with a wrong checksum or missing fields. */
function parseOrNull(sentence: string): RMCPacket | GGAPacket | null {
  try {
    return parseNmeaSentence(`$${sentence}`) as RMCPacket | GGAPacket;
  } catch {
    return null;
  }
}

function isLocked(packet: RMCPacket | GGAPacket): boolean {
  return packet.sentenceId === 'RMC' ? packet.status === 'valid' : packet.fixType !== 'none';
}
