import * as fc from 'fast-check';

import { getMoonInfo, getNextFullMoonDate } from './moon';
import { addDays, getKstDate, parseKstDate } from './time';

const anyInstant = fc.date({
  min: parseKstDate('1900-01-01'),
  max: parseKstDate('2100-11-01'),
  noInvalidDate: true,
});

const getEvening = (date: string) => new Date(`${date}T21:00:00+09:00`);

describe('getMoonInfo', () => {
  test('reports a full moon on lunar day 15', () => {
    expect(getMoonInfo(getEvening('2027-01-22'))).toEqual({
      date: '2027-01-22',
      phaseFraction: expect.closeTo(0.5, 1),
      illumination: expect.closeTo(1, 1),
      phaseName: 'full',
      lunarYear: 2026,
      lunarMonth: 12,
      lunarDay: 15,
      isLeapMonth: false,
    });
  });

  test.each([
    ['2027-02-07', 'new'],
    ['2027-02-10', 'waxingCrescent'],
    ['2027-02-14', 'firstQuarter'],
    ['2027-02-17', 'waxingGibbous'],
    ['2027-02-21', 'full'],
    ['2027-02-25', 'waningGibbous'],
    ['2027-02-28', 'lastQuarter'],
    ['2027-03-04', 'waningCrescent'],
    ['2027-03-07', 'new'],
  ])('names the phase of %s %s', (date, phaseName) => {
    expect(getMoonInfo(getEvening(date)).phaseName).toBe(phaseName);
  });

  test('changes the lunar date at midnight KST', () => {
    const instants = [new Date('2027-02-06T14:59:59Z'), new Date('2027-02-06T15:00:00Z')];

    expect(instants.map((instant) => getMoonInfo(instant).lunarDay)).toEqual([30, 1]);
  });

  test('has a phase but no lunar date after 2100', () => {
    expect(getMoonInfo(getEvening('2101-06-01'))).toMatchObject({
      phaseName: expect.any(String),
      lunarYear: null,
      lunarMonth: null,
      lunarDay: null,
      isLeapMonth: null,
    });
  });

  test('keeps the phase and the illumination between 0 and 1', () => {
    fc.assert(
      fc.property(anyInstant, (instant) => {
        const { phaseFraction, illumination } = getMoonInfo(instant);
        return [phaseFraction, illumination].every((fraction) => fraction >= 0 && fraction <= 1);
      }),
    );
  });
});

describe('getNextFullMoonDate', () => {
  test('finds a full moon that falls on lunar day 17', () => {
    expect(getNextFullMoonDate(getEvening('2026-09-25'))).toBe('2026-09-27');
  });

  test('includes today until midnight KST', () => {
    expect(getNextFullMoonDate(new Date('2027-01-22T23:59:59+09:00'))).toBe('2027-01-22');
  });

  test('continues into the next year', () => {
    expect(getNextFullMoonDate(getEvening('2026-12-30'))).toBe('2027-01-22');
  });

  test.each(['1899-12-31', '2101-01-01'])('returns null on %s', (date) => {
    expect(getNextFullMoonDate(getEvening(date))).toBeNull();
  });

  test('is at most 29 days ahead', () => {
    fc.assert(
      fc.property(anyInstant, (instant) => {
        const today = getKstDate(instant);
        const date = getNextFullMoonDate(instant);
        return date !== null && date >= today && date <= addDays(today, 29);
      }),
    );
  });

  test('is a day whose phase is named full', () => {
    fc.assert(
      fc.property(
        anyInstant,
        (instant) => getMoonInfo(getEvening(getNextFullMoonDate(instant) ?? '')).phaseName === 'full',
      ),
    );
  });
});
