import { millisecondsInDay } from 'date-fns/constants';
import type { ByteSource } from '../../domain/byteSource';
import type { Checkpoint } from '../../domain/longJob';
import { TraceBuilder } from '../../domain/traces/TraceBuilder';
import { buildOrRefuse, loggerRecording } from '../logs/loggerRecording';
import { readRows, type RowReader } from '../logs/readText';
import { pathPerSpeed } from '../logs/speedUnits';
import { createUnwrapper, unpackTimeMs } from '../logs/timeOfDay';
import type { Recording } from '../recording';
import { vboStartMs } from './vboDate';
import { readGate, VBOX_MINUTES, type PerDegree } from './vboGate';
import { parseVboHeader, splitOnSpaces, type VboHeader } from './vboHeader';

const PLAIN_DEGREES: PerDegree = { north: 1, east: 1 };
/** Degrees taken for minutes make a path about a sixtieth as long as the speeds say. */
const SHRUNKEN_PATH = 1 / 20;

export async function readVbo(
  file: ByteSource,
  checkpoint: Checkpoint,
  head: string,
): Promise<Recording> {
  const header = parseVboHeader(head);

  async function readIn(per: PerDegree): Promise<Recording> {
    const builder = new TraceBuilder();
    const { isCutOff } = await readRows(file, checkpoint, rowReader(header, per, builder));
    const built = buildOrRefuse(builder);
    return loggerRecording(built, {
      format: 'vbo',
      startedAtMs: vboStartMs(header, file.name, built),
      receiverRateHz: header.receiverRateHz,
      gate: readGate(header.lapTiming, per, built.trace),
      isCutOff,
    });
  }

  const recording = await readIn(VBOX_MINUTES);
  // Some converters write degrees, and nothing in the header says so.
  return pathPerSpeed(recording.trace) < SHRUNKEN_PATH ? readIn(PLAIN_DEGREES) : recording;
}

function rowReader(
  header: VboHeader,
  { north, east }: PerDegree,
  builder: TraceBuilder,
): RowReader {
  const { mpsPerUnit, writer } = header;
  const { time, lat, lon, speed, rpm, gLat, gLon } = header.columns;
  const hasG = writer.hasCarG && gLat >= 0 && gLon >= 0;
  const cellsNeeded = Math.max(time, lat, lon, speed, rpm, gLat, gLon) + 1;
  const unwrap = createUnwrapper(millisecondsInDay);

  function read(row: string): void {
    // Nearly every row has single spaces, and that split is many times quicker.
    let cells = row.split(' ', cellsNeeded);
    if (cells.length < cellsNeeded || cells.includes('')) cells = splitOnSpaces(row);
    if (cells.length === 0) return;
    builder.add({
      timeMs: unwrap(unpackTimeMs(Number(cells[time]))),
      lat: Number(cells[lat]) / north,
      lon: Number(cells[lon]) / east,
      speedMps: speed < 0 ? NaN : Number(cells[speed]) * mpsPerUnit,
      rpm: rpm < 0 ? undefined : Number(cells[rpm]),
      gLat: hasG ? Number(cells[gLat]) : undefined,
      gLon: hasG ? Number(cells[gLon]) : undefined,
    });
  }

  return {
    headerLines: header.lineCount,
    read,
    isWhole: (row) => splitOnSpaces(row).length >= header.columnCount,
  };
}
