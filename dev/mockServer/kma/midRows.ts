import type { GridCell } from '@/domain/area';
import { addMilliseconds, DAY_MS, floorToKstInterval, getKstHour, HOUR_MS } from '@/domain/time';
import { PTY_CODE, SKY_CODE } from '@/domain/weather';

import { type SimulatedWeather, simulateExtremes, simulateHours, type WeatherContext } from '../weatherModel';

export interface MidIssue extends WeatherContext {
  issueTime: Date;
  regionId: string;
}

/** Each land region, the code prefixes of its temperature regions, and the cell of its main city. */
const REGIONS: { landId: string; prefixes: string[]; cell: GridCell }[] = [
  { landId: '11B00000', prefixes: ['11A', '11B'], cell: { gridX: 60, gridY: 127 } },
  { landId: '11D10000', prefixes: ['11D1'], cell: { gridX: 73, gridY: 134 } },
  { landId: '11D20000', prefixes: ['11D2'], cell: { gridX: 92, gridY: 131 } },
  { landId: '11C10000', prefixes: ['11C1'], cell: { gridX: 69, gridY: 107 } },
  { landId: '11C20000', prefixes: ['11C2'], cell: { gridX: 67, gridY: 100 } },
  { landId: '11F10000', prefixes: ['11F1', '21F1'], cell: { gridX: 63, gridY: 89 } },
  { landId: '11F20000', prefixes: ['11F2', '21F2'], cell: { gridX: 58, gridY: 74 } },
  { landId: '11H10000', prefixes: ['11H1', '11E'], cell: { gridX: 89, gridY: 90 } },
  { landId: '11H20000', prefixes: ['11H2'], cell: { gridX: 98, gridY: 76 } },
  { landId: '11G00000', prefixes: ['11G'], cell: { gridX: 53, gridY: 38 } },
];

const DAY_NUMBERS = [4, 5, 6, 7, 8, 9, 10];
const LAST_HALF_DAY_NUMBER = 7;
const EVENING_ISSUE_HOUR = 18;

/** In the scenario `missingValues`, this day has no afternoon outlook and no minimum. */
const INCOMPLETE_DAY_NUMBER = 6;

const PRECIPITATION_TEXTS: Record<number, string> = {
  [PTY_CODE.rain]: '흐리고 비',
  [PTY_CODE.rainAndSnow]: '흐리고 비/눈',
  [PTY_CODE.snow]: '흐리고 눈',
};

const SKY_TEXTS: Record<number, string> = {
  [SKY_CODE.clear]: '맑음',
  [SKY_CODE.mostlyCloudy]: '구름많음',
  [SKY_CODE.overcast]: '흐림',
};

/** A morning issue starts at day 4 and an evening issue at day 5. */
function listDays({
  issueTime,
  scenario,
}: MidIssue): { dayNumber: number; start: Date; isIncomplete: boolean }[] {
  return DAY_NUMBERS.slice(getKstHour(issueTime) === EVENING_ISSUE_HOUR ? 1 : 0).map((dayNumber) => ({
    dayNumber,
    start: addMilliseconds(floorToKstInterval(issueTime, DAY_MS), dayNumber * DAY_MS),
    isIncomplete: scenario === 'missingValues' && dayNumber === INCOMPLETE_DAY_NUMBER,
  }));
}

/** Describes a period by its hour with the highest chance of precipitation. */
function createOutlookFields(fieldSuffix: string, hours: SimulatedWeather[]): object {
  const { ptyCode, skyCode, popPct } = hours.reduce((wettest, hour) =>
    hour.popPct > wettest.popPct ? hour : wettest,
  );
  return {
    [`wf${fieldSuffix}`]: PRECIPITATION_TEXTS[ptyCode] ?? SKY_TEXTS[skyCode],
    [`rnSt${fieldSuffix}`]: popPct,
  };
}

/** Returns null for an unknown region. */
export function createMidLandRow(issue: MidIssue): object | null {
  const cell = REGIONS.find(({ landId }) => landId === issue.regionId)?.cell;
  if (!cell) return null;
  const fields = listDays(issue).flatMap(({ dayNumber, start, isIncomplete }) => {
    if (dayNumber > LAST_HALF_DAY_NUMBER) {
      return createOutlookFields(`${dayNumber}`, simulateHours(start, 24, cell, issue));
    }
    const noon = addMilliseconds(start, 12 * HOUR_MS);
    return [
      createOutlookFields(`${dayNumber}Am`, simulateHours(start, 12, cell, issue)),
      isIncomplete ? {} : createOutlookFields(`${dayNumber}Pm`, simulateHours(noon, 12, cell, issue)),
    ];
  });
  return Object.assign({ regId: issue.regionId }, ...fields);
}

function createTemperatureFields(fieldName: string, tempC: number): object {
  return { [fieldName]: tempC, [`${fieldName}Low`]: tempC - 1, [`${fieldName}High`]: tempC + 1 };
}

/** Returns null for an unknown region. Every city has the temperatures of its land region's main city. */
export function createMidTemperatureRow(issue: MidIssue): object | null {
  const { regionId } = issue;
  const region = REGIONS.find(({ prefixes }) => prefixes.some((prefix) => regionId.startsWith(prefix)));
  if (!region || region.landId === regionId) return null;
  const fields = listDays(issue).flatMap(({ dayNumber, start, isIncomplete }) => {
    const { minC, maxC } = simulateExtremes(start, region.cell, issue);
    return [
      isIncomplete ? {} : createTemperatureFields(`taMin${dayNumber}`, minC),
      createTemperatureFields(`taMax${dayNumber}`, maxC),
    ];
  });
  return Object.assign({ regId: regionId }, ...fields);
}
