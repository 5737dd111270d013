import { expect, it } from 'vitest';
import { CSV_FILES, csvFile, POSITION, TIME } from '../../../test/telemetry/csvFiles';
import { importText } from '../../../test/telemetry/loggerFiles';

const withPositions = (write: (degrees: number) => string) =>
  csvFile([TIME, ['Latitude', (fix) => write(fix.lat)], ['Longitude', (fix) => write(fix.lon)]]);

it.each(
  Object.entries({
    'positions rounded to four decimals': withPositions((degrees) => degrees.toFixed(4)),
    'positions taken for millions': withPositions((degrees) =>
      Math.round(degrees * 1e7).toLocaleString('de'),
    ),
    "Harry's times cut to tenths": CSV_FILES.harrys.replace(/\d\d:(\d\d:\d\d\.\d)\d/g, '$1'),
  }),
)('refuses %s as having lost digits', async (_, csv) => {
  await expect(importText(csv)).rejects.toMatchObject({ reason: 'digitsLost' });
});

it.each(
  Object.entries({
    'starts again in mid-file': csvFile([
      ['Time', ({ tMs }) => (tMs % 90_000) / 1000],
      ...POSITION,
    ]),
    'counts seconds that look like HHMMSS': csvFile([
      ['Time', ({ tMs }) => 120_000 + tMs / 1000],
      ...POSITION,
    ]),
    'counts hundredths': csvFile([
      ['Time', ({ tMs }) => tMs / 10],
      ...POSITION,
      ['Speed (m/s)', (fix) => fix.speedMps],
    ]),
  }),
)('refuses a clock that %s', async (_, csv) => {
  await expect(importText(csv)).rejects.toMatchObject({ reason: 'unclearTimes' });
});
