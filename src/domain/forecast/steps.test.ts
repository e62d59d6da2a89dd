import * as fc from 'fast-check';

import { buildForecastSteps } from './steps';
import { createDrySlots, createSlots } from '../../../test/utils/forecastData';
import { parseKst, toIsoTime } from '../../../test/utils/providerTesting';

const now = parseKst('2027-01-10 14:52');
const createAmount = (mm) => ({ kind: 'amount', min: mm, max: mm });

test('a step with rain in its middle hour shows that rain', () => {
  const slots = createSlots('2027-01-10 15:00', [
    { tempC: 7 },
    { ptyCode: 1, popPct: 70, precipitation: createAmount(4) },
    { popPct: 20 },
  ]);

  expect(buildForecastSteps(slots, now)).toMatchObject([
    { tempC: 7, condition: 'rain', popPct: 70, precipitation: createAmount(4) },
  ]);
});

test('a dry step shows its prevailing sky', () => {
  const slots = createSlots('2027-01-10 15:00', [{ skyCode: 1 }, { skyCode: 3 }, { skyCode: 3 }]);

  expect(buildForecastSteps(slots, now)[0].condition).toBe('mostlyCloudy');
});

test('the steps start after now and cover 3 days', () => {
  const steps = buildForecastSteps(createDrySlots('2027-01-10 12:00', 100), now);

  expect([steps[0].at, steps.at(-1).at]).toEqual([
    toIsoTime('2027-01-10 15:00'),
    toIsoTime('2027-01-13 12:00'),
  ]);
});

test('the steps together hold all the rain of their hours', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(29), { maxLength: 72 }), (amounts) => {
      const slots = createSlots(
        '2027-01-10 15:00',
        amounts.map((mm) => ({ precipitation: createAmount(mm) })),
      );
      const totalMm = buildForecastSteps(slots, now).reduce((sum, step) => sum + step.precipitation.min, 0);
      expect(totalMm).toBe(amounts.reduce((sum, mm) => sum + mm, 0));
    }),
  );
});
