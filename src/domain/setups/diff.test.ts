import { expect, it } from 'vitest';
import { diffSheets } from './diff';
import { BLANK_SHEET } from './sheet';

const withCaster = (caster: number) => ({
  ...BLANK_SHEET,
  alignment: { ...BLANK_SHEET.alignment, caster },
});
const withRows = (...rows: [string, string][]) => ({
  ...BLANK_SHEET,
  extras: rows.map(([key, value]) => ({ key, value })),
});

it('leaves out fields that neither sheet fills in', () => {
  expect(diffSheets(BLANK_SHEET, BLANK_SHEET, 'psi')).toEqual({
    settings: [],
    wing: null,
    extras: [],
  });
});

it('says by how much a number changed', () => {
  const { settings } = diffSheets(withCaster(6.3), withCaster(6.1), 'psi');

  expect(settings).toMatchObject([{ from: '6.3', to: '6.1', isChanged: true, change: '−0.2' }]);
});

it('tells zero from blank', () => {
  const { settings } = diffSheets(BLANK_SHEET, withCaster(0), 'psi');

  expect(settings).toMatchObject([{ from: null, to: '0', isChanged: true }]);
});

it('pairs free rows whatever their order and letter case', () => {
  const from = withRows(['Rear bar', 'Soft'], ['Fuel', 'Half']);
  const to = withRows(['fuel', 'half'], ['rear  bar', 'Hard']);

  expect(diffSheets(from, to, 'psi').extras).toMatchObject([
    { isChanged: false },
    { from: 'Soft', to: 'Hard', isChanged: true },
  ]);
});

it('keeps both rows of one name', () => {
  const from = withRows(['Spacer', '5'], ['Spacer', '10']);

  expect(diffSheets(from, withRows(['Spacer', '5']), 'psi').extras).toMatchObject([
    { isChanged: false },
    { from: '10', to: null, isChanged: true },
  ]);
});
