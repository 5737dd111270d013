import { parseArgs } from 'node:util';
import { ImportRefusal } from '../src/domain/importing/importRefusal';
import { cutLaps } from '../src/domain/laps/cutLaps';
import { formatLapTime } from '../src/domain/laps/lapTime';
import { suggestLine } from '../src/domain/laps/suggestLine';
import type { TimingLine } from '../src/domain/laps/timingLine';
import type { InvalidReason } from '../src/domain/rows';
import { rateHzOf } from '../src/domain/traces/measures';
import { readRecording } from '../src/telemetry/readRecording';
import { openDiskFile, type DiskFile } from './diskFile';

const USAGE = 'Usage: npm run inspect -- FILE... [--line=lat1,lon1,lat2,lon2] [--json]';

interface Inspection {
  format: string;
  startedAt: string | null;
  fixes: number;
  rateHz: number | null;
  maxSpeedMps: number;
  maxRpm: number | null;
  skippedRows: number;
  isCutOff: boolean;
  bytesRead: number;
  line: string | null;
  laps: { number: number; timeMs: number; valid: boolean; invalidReason: InvalidReason | null }[];
}

function parseLine(text: string): TimingLine {
  const numbers = text.split(',').map(parseFloat);
  if (numbers.length !== 4 || !numbers.every(Number.isFinite)) throw new Error(USAGE);
  const [lat1, lon1, lat2, lon2] = numbers as [number, number, number, number];
  return {
    kind: 'ends',
    ends: [
      { lat: lat1, lon: lon1 },
      { lat: lat2, lon: lon2 },
    ],
  };
}

function describeLine(line: TimingLine): string {
  const points = line.kind === 'ends' ? line.ends : [line.centre];
  return points.map(({ lat, lon }) => `${lat.toFixed(7)},${lon.toFixed(7)}`).join(',');
}

function largest(column: Float32Array): number {
  return column.reduce((most, value) => Math.max(most, value));
}

async function inspect(files: DiskFile[], givenLine: TimingLine | null): Promise<Inspection> {
  const recording = await readRecording(files);
  const { trace, startedAtMs } = recording;
  const line = givenLine ?? suggestLine(trace, recording);
  const laps = line ? cutLaps(trace, line, { lengthM: null, isImported: true }) : [];
  return {
    format: recording.format,
    startedAt: startedAtMs === null ? null : new Date(startedAtMs).toISOString(),
    fixes: trace.tMs.length,
    rateHz: recording.statedRateHz ?? rateHzOf(trace),
    maxSpeedMps: Number(largest(trace.speedMps).toFixed(2)),
    maxRpm: trace.rpm && Math.round(largest(trace.rpm)),
    skippedRows: recording.skippedRows,
    isCutOff: recording.isCutOff,
    bytesRead: files.reduce((sum, file) => sum + file.bytesRead, 0),
    line: line && describeLine(line),
    laps: laps.map(({ number, timeMs, invalidReason }) => ({
      number,
      timeMs,
      valid: invalidReason === null,
      invalidReason,
    })),
  };
}

function printReadably({ laps, ...facts }: Inspection): void {
  for (const [name, value] of Object.entries(facts)) console.log(name.padEnd(12), value ?? 'none');
  console.log(laps.length > 0 ? '' : '\nNo laps: the trace never crosses a line.');
  for (const { number, timeMs, invalidReason } of laps) {
    const label = number === 0 ? 'Out' : `Lap ${number}`;
    const verdict = invalidReason ? `  invalid: ${invalidReason}` : '';
    console.log(`${label.padEnd(8)}${formatLapTime(timeMs).padStart(12)}${verdict}`);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { line: { type: 'string' }, json: { type: 'boolean' } },
  });
  if (positionals.length === 0) throw new Error(USAGE);
  const line = values.line === undefined ? null : parseLine(values.line);
  const inspection = await inspect(positionals.map(openDiskFile), line);
  if (values.json) console.log(JSON.stringify(inspection));
  else printReadably(inspection);
}

main().catch((error: Error) => {
  const reason = error instanceof ImportRefusal ? ` (${error.reason})` : '';
  if (process.argv.includes('--json'))
    console.log(JSON.stringify({ error: error.message + reason }));
  else console.error(error.message + reason);
  process.exitCode = 1;
});
