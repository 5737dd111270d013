import type { ByteSource } from '../../domain/byteSource';
import type { TimingLine } from '../../domain/laps/timingLine';
import type { Checkpoint } from '../../domain/longJob';
import { parseDecimal } from '../../domain/text/parseDecimal';
import { TraceBuilder } from '../../domain/traces/TraceBuilder';
import { buildOrRefuse, loggerRecording } from '../logs/loggerRecording';
import { readRows } from '../logs/readText';
import { correctSpeedUnit, MPS_PER, statedMpsPerUnit } from '../logs/speedUnits';
import type { Recording } from '../recording';
import { refuseAlteredCells, refuseMisreadClock, refuseRoundedPositions } from './csvChecks';
import { clockZeroMs } from './csvDate';
import { createCsvRows } from './csvRows';
import { parseCsvTable, preambleValues, type CsvTable } from './csvTable';
import { chooseTime } from './csvTime';

const TRACKADDICT_POINT = /(start|end) point:\s*(-?\d+[.,]\d+)[^\d-]+(-?\d+[.,]\d+)/;

export async function readCsv(
  file: ByteSource,
  checkpoint: Checkpoint,
  head: string,
): Promise<Recording> {
  const table = parseCsvTable(head);
  await checkpoint(0);
  const time = chooseTime(table);
  refuseAlteredCells(table, time);
  const zeroMs = clockZeroMs(table, time, file.name);
  const [speedColumn] = table.columnsFor('speed');
  const statedUnit = speedColumn
    ? statedMpsPerUnit(speedColumn.unit || speedColumn.name)
    : MPS_PER.mps;
  const gates = new Map<string, TimingLine>();
  const onComment = (row: string): void => noteGate(row, gates);
  table.preamble.forEach(onComment);

  const builder = new TraceBuilder();
  const rows = createCsvRows(
    table,
    { time, mpsPerUnit: statedUnit ?? MPS_PER.kmh },
    builder,
    onComment,
  );
  const { isCutOff } = await readRows(file, checkpoint, rows);
  const built = buildOrRefuse(builder);
  if (statedUnit === null) await correctSpeedUnit(built.trace, checkpoint);
  refuseRoundedPositions(built.trace);
  refuseMisreadClock(built.trace, builder);

  return loggerRecording(built, {
    format: 'csv',
    startedAtMs: zeroMs + built.firstFixMs,
    receiverRateHz: receiverRateHz(table),
    gate: gates.get('end') ?? gates.get('start'),
    lapStartsMs: beaconsMs(table) ?? rows.lapStartsMs,
    isCutOff,
  });
}

function noteGate(comment: string, gates: Map<string, TimingLine>): void {
  const [, kind, lat, lon] = TRACKADDICT_POINT.exec(comment.toLowerCase()) ?? [];
  if (!kind || !lat || !lon) return;
  gates.set(kind, { kind: 'centre', centre: { lat: parseDecimal(lat)!, lon: parseDecimal(lon)! } });
}

function receiverRateHz({ columnsFor, sample, readNumber }: CsvTable): number {
  const [column] = columnsFor('receiverRate');
  return column ? readNumber(sample[0]?.[column.index]) : NaN;
}

function beaconsMs(table: CsvTable): number[] | null {
  const beacons = preambleValues(table, 'beaconmarkers').flatMap((cell) => cell.split(/,? +/));
  if (beacons.length === 0) return null;
  const crossings = table.writer.endsWithBeacon ? beacons.slice(0, -1) : beacons;
  return crossings.map((seconds) => Math.round(table.readNumber(seconds) * 1000));
}
