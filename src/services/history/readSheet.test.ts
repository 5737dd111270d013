import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { sheetFile } from '../../../test/logbook/sheets';
import { fileOf } from '../../../test/telemetry/byteSources';
import { readSheet } from './readSheet';

const HEADINGS = 'Date,Track,Lap time,Notes';
const read = (...lines: string[]) => readSheet(sheetFile(...lines));

it.each([
  ['Britain', 'Best lap,Car,Circuit,Date', '1:58.432,MX-5,Spa,23/05/2024'],
  ['the US', 'Event date,Track name,Vehicle,Fastest Lap (m:ss)', '5/23/24,Spa,MX-5,1:58.432'],
  ['Germany', '\ufeffDatum;Strecke;Fahrzeug;Rundenzeit\r', '23.05.2024;Spa;MX-5;1:58,432\r'],
  ['France', 'Date;Circuit;Véhicule;Temps au tour', 'jeudi 23 mai 2024;Spa;MX-5;118,432'],
  ['Spain', 'FECHA;CIRCUITO;COCHE;MEJOR VUELTA', '23/05/24;Spa;MX-5;00:01:58,432'],
  ['Italy', 'Data;Pista;Auto;Tempo', '23-mag-24;Spa;MX-5;"1\'58""432"'],
  ['Brazil', 'Data,Autódromo,Carro,Melhor volta', '23 de maio de 2024,Spa,MX-5,"1:58,432"'],
  ['the Netherlands', 'sep=;\nDatum;Baan;Auto;Rondetijd', '23-5-2024;Spa;MX-5;1:58,432'],
  ['Finland', 'Päivämäärä\tRata\tAuto\tKierrosaika', '23.5.2024\tSpa\tMX-5\t1.58,432'],
  ['Japan', '走行日,サーキット名,車種,ベストタイム', '2024年5月23日(木),Spa,MX-5,1分58秒432'],
  ['a country without formats', 'date,track,car,lap_time', '45435,Spa,MX-5,0.001370741'],
])('reads a sheet as it is saved in %s', async (_, headings, row) => {
  const { laps, dateOrder } = await read(headings, row);

  expect(laps).toMatchObject([{ track: 'Spa', car: 'MX-5', timeMs: 118_432 }]);
  expect(laps[0]!.date[dateOrder!]).toBe('2024-05-23');
});

describe('columns', () => {
  it('takes Time for the time of day when the lap time has its own column', async () => {
    const { laps } = await read('Date,Time,Track,My best lap', '2024-05-03,14:30,Spa,1:58.4');

    expect(laps).toMatchObject([{ timeMs: 118_400, minuteOfDay: 14 * 60 + 30 }]);
  });

  it('takes no lap from a column of times that nobody drove', async () => {
    const { laps } = await read('Date,Track,Theoretical best lap,Time', '2024-05-03,Spa,1:55,1:58');

    expect(laps).toMatchObject([{ timeMs: 118_000 }]);
  });

  it('takes no lap from a summary row under a day’s laps', async () => {
    const { laps } = await read('Date,Track,Lap,Time', '2024-05-03,Spa,1,1:58', ',,Ideal,1:55');

    expect(laps).toMatchObject([{ timeMs: 118_000 }]);
  });

  it('names a car by its make and model', async () => {
    const { laps } = await read('Date,Track,Time,Make,Model', '2024-05-03,Spa,1:58,Mazda,MX-5');

    expect(laps[0]!.car).toBe('Mazda MX-5');
  });

  it('lists those that it doesn’t use', async () => {
    const sheet = await read('Track temp,Car #,Lap,Date,Track,Time', '21,7,12,2024-05-03,Spa,1:58');

    expect(sheet.ignoredHeadings).toEqual(['Track temp', 'Car #', 'Lap']);
  });
});

describe('rows', () => {
  it('passes over titles, blank rows and repeated headings', async () => {
    const sheet = await read(
      'My "fast" laps; 2024,,',
      '',
      HEADINGS,
      ',,,',
      HEADINGS,
      '2024-05-03,Spa,1:58',
      '',
    );

    expect(sheet).toMatchObject({ laps: [{ line: 6 }], unreadable: [] });
  });

  it('counts the lines within a note', async () => {
    const sheet = await read(
      HEADINGS,
      '2024-05-03,Spa,1:58,"Wet,',
      '',
      'then dry"',
      '2024-05-03,Spa,DNF',
    );

    expect(sheet).toMatchObject({
      laps: [{ notes: 'Wet,\n\nthen dry' }],
      unreadable: [{ line: 5 }],
    });
  });

  it('gives a row without date and track those of the row above', async () => {
    const { laps } = await read(HEADINGS, '2024-05-03,Spa,1:58', ',,1:59');

    expect(laps[1]).toMatchObject({ date: { text: '2024-05-03' }, track: 'Spa', timeMs: 119_000 });
  });

  it('takes no total under a blank row for a lap', async () => {
    const { laps } = await read(HEADINGS, '2024-05-03,Spa,1:58', '', ',,1:58');

    expect(laps).toHaveLength(1);
  });

  it.each(["'1:58.432", '1.18432E+02', '1.370741E-03'])('reads the lap time %s', async (cell) => {
    const { laps } = await read(HEADINGS, `2024-05-03,Spa,${cell}`);

    expect(laps).toMatchObject([{ timeMs: 118_432 }]);
  });

  it('leaves out laps marked as invalid', async () => {
    const sheet = await read(
      'Date,Track,Time,Valid',
      '2024-05-03,Spa,0:31,FALSE',
      '2024-05-03,Spa,1:58,TRUE',
    );

    expect(sheet).toMatchObject({ laps: [{ timeMs: 118_000 }], uncountedLaps: 1 });
  });

  it.each([
    [',Spa,1:58', 'noDate'],
    ['2024-05-03,,1:58', 'noTrack'],
    ['2024-05-03,Spa', 'noLapTime'],
    ['2024-02-30,Spa,1:58', 'badDate'],
    ['2024-05-03,Spa,1.58', 'badLapTime'],
    ['2024-05-03,Spa,0.0014', 'badLapTime'],
    ['2024-05-03,Spa,1:58,432,', 'extraCells'],
    ['2024-05-03,Spa,1:58,"Never closed', 'badQuotes'],
    [`2024-05-03,${'a'.repeat(201)},1:58`, 'nameTooLong'],
  ])('reports row %# as $1, and reads on', async (row, reason) => {
    const sheet = await read(HEADINGS, row, '2024-05-04,Spa,1:59,"Dry"');

    expect(sheet).toMatchObject({ unreadable: [{ line: 2, reason }], laps: [{ line: 3 }] });
  });
});

describe('the order of day and month', () => {
  const orderOf = async (...dates: string[]) =>
    (await read('Date;Track;Time', ...dates.map((date) => `${date};Spa;1:58`))).dateOrder;

  it('is asked for when every date could be either', async () => {
    expect(await orderOf('03/05/2024', '06/07/2024')).toBeNull();
  });

  it('follows from one date that can be read only one way', async () => {
    expect(await orderOf('03/05/2024', '05/13/2024')).toBe('monthFirst');
  });

  it('is asked for when the sheet has used both', async () => {
    expect(await orderOf('03/05/2024', '05/13/2024', '13/05/2024')).toBeNull();
  });

  it('isn’t asked for when it makes no difference', async () => {
    expect(await orderOf('05/05/2024', '2024-03-05', '3 May 2024')).not.toBeNull();
  });

  it('is day first for dotted dates between semicolons', async () => {
    expect(await orderOf('03.05.2024')).toBe('dayFirst');
  });
});

describe('refusals', () => {
  it('names the column that is missing', async () => {
    await expect(read('Date,Track,Speed')).rejects.toMatchObject({ missing: ['lapTime'] });
  });

  it.each([
    ['noRows', sheetFile(HEADINGS, ',,,')],
    ['workbook', fileOf(zipSync({ 'xl/workbook.xml': new Uint8Array(9) }))],
    ['notUtf8', fileOf(Buffer.from(`${HEADINGS}\n2024-05-03,Nürburgring,8:58`, 'latin1'))],
    ['tooLarge', { ...sheetFile(HEADINGS), size: 17 * 1024 * 1024 }],
  ])('gives the reason %s', async (reason, file) => {
    await expect(readSheet(file)).rejects.toMatchObject({ reason });
  });
});
