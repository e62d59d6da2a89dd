import { getPrevailingHour, getReadingsExpiry, selectCurrentReadings } from './readings';
import { createReading } from '../../../test/utils/airKorea';

const toInstant = (hour: number) => new Date(`2027-01-13T${hour}:00+09:00`).toISOString();
const createReadings = (...hours: number[]) =>
  hours.map((hour) => createReading({ measuredAt: toInstant(hour) }));

test.each([
  ['2027-01-13T14:14', '2027-01-13T14:15'],
  ['2027-01-13T14:15', '2027-01-13T15:15'],
  ['2027-12-31T23:40', '2028-01-01T00:15'],
])('readings fetched at %s expire at %s', (fetchedAt, expiry) => {
  expect(getReadingsExpiry(`${fetchedAt}+09:00`)).toEqual(new Date(`${expiry}+09:00`));
});

test('the prevailing hour is the most frequent one', () => {
  expect(getPrevailingHour(createReadings(22, 21, 21))).toBe(toInstant(21));
});

test('the later hour prevails in a tie', () => {
  expect(getPrevailingHour(createReadings(21, 22))).toBe(toInstant(22));
});

test('a reading is current up to one hour behind the prevailing hour', () => {
  expect(selectCurrentReadings(createReadings(12, 13, 14, 14, 15))).toEqual(createReadings(13, 14, 14, 15));
});

test('a reading without a time is not current', () => {
  expect(selectCurrentReadings([createReading({ measuredAt: null }), createReading()])).toHaveLength(1);
});
