import { fillHistoryHours } from './history';

test('fills the 24 hours up to the last one, with null for an omitted hour', () => {
  const hours = fillHistoryHours([
    { measuredAt: '2027-01-13T03:00:00.000Z', pm10: 10, pm25: 5 },
    { measuredAt: '2027-01-13T05:00:00.000Z', pm10: 30, pm25: 15 },
  ]);

  expect(hours.map(({ pm10 }) => pm10)).toEqual([...Array(21).fill(null), 10, null, 30]);
});
