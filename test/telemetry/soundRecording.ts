import type { Recording } from '../../src/telemetry/recording';

/** What must hold of a recording however damaged its file was. */
export function isSound({ trace, chapters, startedAtMs, lapMarksMs }: Recording) {
  const columns = Object.values(trace).filter((column) => column !== null);
  const startMs = new Date(startedAtMs ?? 0).getTime();
  return (
    columns.every(
      (column) => column.length === trace.tMs.length && column.every(Number.isFinite),
    ) &&
    trace.tMs.every((ms, at) => (at === 0 ? ms === 0 : ms > trace.tMs[at - 1]!)) &&
    [...chapters.flatMap(Object.values), ...lapMarksMs, startMs].every(Number.isFinite)
  );
}
