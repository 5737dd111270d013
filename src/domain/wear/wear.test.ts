import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { drivingOf, fluid, pads } from '../../../test/logbook/garage';
import { wearOf } from './wear';

const hoursOn = (date: string, hours: number) => ({ date, drivenMs: hours * millisecondsInHour });
const inApril = (hours: number) => drivingOf([hoursOn('2027-04-10', hours)]);

describe('a measured part', () => {
  it('has not enough data under half an hour', () => {
    expect(wearOf(pads(), inApril(0.49)).status).toBe('notEnoughData');
  });

  it('has a rate from half an hour', () => {
    expect(wearOf(pads(), inApril(0.5)).ratePerHour).toBe(8);
  });

  it.each([12, 13])('has not enough data when it measures %d mm of 12', (currentValue) => {
    expect(wearOf(pads({ currentValue }), inApril(4)).status).toBe('notEnoughData');
  });

  it('must be replaced at its minimum, even with no laps', () => {
    expect(wearOf(pads({ currentValue: 3 }), drivingOf([])).status).toBe('replaceNow');
  });

  it('must be replaced once its hours left have been driven', () => {
    const driving = drivingOf([hoursOn('2027-04-10', 4), hoursOn('2027-06-10', 7)]);

    expect(wearOf(pads(), driving)).toMatchObject({
      status: 'replaceNow',
      hoursLeft: 0,
      shareLeft: 0,
    });
  });

  it('counts the laps of its install date', () => {
    expect(wearOf(pads({ installedOn: '2027-04-10' }), inApril(4)).ratePerHour).toBe(1);
  });

  it('starts from typed hours at install instead of its date', () => {
    expect(wearOf(pads({ hoursAtInstall: 2 }), inApril(6)).ratePerHour).toBe(1);
  });

  it('dates an undated reading by when it was saved', () => {
    const undated = pads({ measuredOn: null, updatedAt: Date.parse('2027-05-01T12:00Z') });
    const driving = drivingOf([hoursOn('2027-04-10', 4), hoursOn('2027-06-10', 1)]);

    expect(wearOf(undated, driving).hoursLeft).toBe(4);
  });
});

describe('a part with a service life', () => {
  it.each([
    [5, 'good'],
    [5.1, 'low'],
    [6, 'replaceNow'],
  ])('after %d of 6 hours is %s', (hours, status) => {
    expect(wearOf(fluid(), inApril(hours)).status).toBe(status);
  });

  it('has hours but no events left on a car without laps', () => {
    expect(wearOf(fluid(), drivingOf([]))).toMatchObject({ hoursLeft: 6, eventsLeft: null });
  });

  it('ages even if its typed hours at install are more than the car has', () => {
    expect(wearOf(fluid({ hoursAtInstall: 120 }), inApril(4)).hoursLeft).toBe(2);
  });
});
