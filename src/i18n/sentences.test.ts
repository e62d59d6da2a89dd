import { findPrecipitationTiming } from '@/domain/forecast/precipitationTiming';

import { formatHeadline, formatPrecipitationTiming } from './sentences';
import { createObservation, createSlots } from '../../test/utils/forecastData';
import { parseKst } from '../../test/utils/providerTesting';

const now = parseKst('2027-01-10 18:52');

/** Words the observed ptyCode of 18:00 and the hourly ptyCodes from 19:00, one digit each, in both languages. */
function formatTiming(observedPtyCode, ptyCodes) {
  const slots = createSlots(
    '2027-01-10 19:00',
    [...ptyCodes].map((digit) => ({ ptyCode: Number(digit) })),
  );
  const timing = findPrecipitationTiming(
    createObservation('2027-01-10 18:00', { ptyCode: observedPtyCode }),
    slots,
    now,
  );
  return timing && ['en', 'ko'].map((language) => formatPrecipitationTiming(timing, now, language));
}

test.each([
  ['rain later today', 0, '0011', 'Rain from 21:00', '밤 9시부터 비가 와요'],
  ['rain from midnight', 0, '0000011', 'Rain from midnight', '자정부터 비가 와요'],
  ['rain tomorrow', 0, '000000011', 'Rain from 02:00 tomorrow', '내일 새벽 2시부터 비가 와요'],
  [
    'rain at noon tomorrow',
    0,
    `${'0'.repeat(17)}1`,
    'Rain from 12:00 tomorrow',
    '내일 낮 12시부터 비가 와요',
  ],
  ['rain now that stops', 1, '100', 'Rain until about 20:00', '저녁 8시쯤 비가 그쳐요'],
  ['rain across midnight', 1, '111111110', 'Rain until about 03:00 tomorrow', '내일 새벽 3시쯤 비가 그쳐요'],
  [
    'rain that resumes',
    1,
    '0001',
    'Rain until about 19:00, and again from 22:00',
    '저녁 7시쯤 비가 그쳤다가 밤 10시부터 다시 와요',
  ],
  ['rain all day', 1, '1'.repeat(30), 'Rain for the next 24 hours', '앞으로 24시간 동안 비가 와요'],
  [
    'rain as far as a short timeline goes',
    1,
    '111111',
    'Rain for the next 6 hours',
    '앞으로 6시간 동안 비가 와요',
  ],
  ['snow later', 0, '0337', 'Snow from 20:00', '저녁 8시부터 눈이 와요'],
  ['snow now that stops', 3, '3300', 'Snow until about 21:00', '밤 9시쯤 눈이 그쳐요'],
  ['rain before a separate snowfall', 0, '0103', 'Rain from 20:00', '저녁 8시부터 비가 와요'],
  [
    'rain now and snow later',
    1,
    '0003',
    'Rain until about 19:00, then snow from 22:00',
    '저녁 7시쯤 비가 그쳤다가 밤 10시부터 눈이 와요',
  ],
  ['rain turning to snow', 0, '0123', 'Rain or snow from 20:00', '저녁 8시부터 비나 눈이 와요'],
])('%s', (_name, observedPtyCode, ptyCodes, english, korean) => {
  expect(formatTiming(observedPtyCode, ptyCodes)).toEqual([english, korean]);
});

test('rain more than 24 hours away has no sentence', () => {
  expect(formatTiming(0, `${'0'.repeat(24)}1`)).toBeNull();
});

test("the current hour's forecast counts as rain now when it is newer than a dry observation", () => {
  const slots = createSlots('2027-01-10 18:00', [{ ptyCode: 1 }, { ptyCode: 0 }]);

  const timing = findPrecipitationTiming(
    createObservation('2027-01-10 17:00'),
    slots,
    parseKst('2027-01-10 18:20'),
  );

  expect(timing.kind).toBe('stops');
});

test.each([
  [2, false, 'Clear, 2° warmer than yesterday', '맑음, 어제보다 2° 높아요'],
  [-1, false, 'Clear, 1° colder than yesterday', '맑음, 어제보다 1° 낮아요'],
  [0, false, 'Clear, same as yesterday', '맑음, 어제와 같아요'],
  [3, true, 'Clear, about 3° warmer than yesterday', '맑음, 어제보다 약 3° 높아요'],
  [0, true, 'Clear, similar to yesterday', '맑음, 어제와 비슷해요'],
])('a difference of %i degrees, approximate: %s', (differenceC, isApproximate, english, korean) => {
  const headlines = ['en', 'ko'].map((language) =>
    formatHeadline('clear', { differenceC, isApproximate }, language),
  );

  expect(headlines).toEqual([english, korean]);
});

test('the headline omits an unknown comparison', () => {
  expect(formatHeadline('overcast', null, 'en')).toBe('Overcast');
});

test('the headline starts with the comparison when the sky is unknown', () => {
  expect(formatHeadline(null, { differenceC: 0, isApproximate: false }, 'en')).toBe('Same as yesterday');
});
