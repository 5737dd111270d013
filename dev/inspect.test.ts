import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startFinish } from '../test/laps/driving';
import { LAP_TIMES_MS, vboFile } from '../test/telemetry/loggerFiles';

const LINE = `--line=${startFinish.ends.flatMap(({ lat, lon }) => [lat, lon])}`;

function inspect(content: string, ...options: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'stintbook-inspect-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'session');
  writeFileSync(path, content);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/inspect.ts', path, ...options], {
    encoding: 'utf8',
  });
}

it('lists the laps for a person to read', () => {
  expect(inspect(vboFile(), LINE).stdout).toMatch(/Lap 1 +1:01.370\nLap 2 +1:01.110/);
});

it('prints one object with --json', () => {
  expect(JSON.parse(inspect(vboFile(), LINE, '--json').stdout)).toMatchObject({
    format: 'vbo',
    laps: [{ number: 0, valid: false }, ...LAP_TIMES_MS.map((timeMs) => ({ timeMs, valid: true }))],
  });
});

it('exits with 1 and the reason when the file is refused', () => {
  const { status, stdout } = inspect('Dear driver', '--json');

  expect([status, JSON.parse(stdout)]).toEqual([1, { error: 'Unsupported file (unknownFormat)' }]);
});
