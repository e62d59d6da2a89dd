import { parseEnvelope } from '@/api/envelope';
import { parseWarningStatus } from '@/api/kma/warningStatus';
import type { Area } from '@/domain/area';
import { getAllAreas } from '@/domain/catalogue';
import { type AreaWarning, findAreaWarnings } from '@/domain/warnings/areaWarnings';
import type { WarningStatus } from '@/domain/warnings/warningStatus';
import { resolveRegion, resolveZone } from '@/domain/warnings/zones';
import { formatZoneGroups } from '@/i18n/warningNames';

import { warningReplayHandlers } from '../../dev/mockServer/warnings';
import { getReferencePath, readReferenceText } from '../utils/referenceFiles';
import { createWarningBody, createWarningStatus } from '../utils/warningBodies';
import { getOracleZones, isWithinOracleZone, type OracleZone, oracleZones } from '../utils/warningZoneOracle';

const areas = getAllAreas();
const heatStatus = parseWarningStatus(readReferenceText('samples/kma/pwn-status-20260901-heat.json'));

function formatArea({ province, district, neighbourhood }: Area): string {
  return `${province} ${district} ${neighbourhood}`;
}

describe('the heat bulletin of 2026-09-01', () => {
  test.each([
    ['포항시', ['폭염주의보']],
    ['울진군', []],
    ['구례군', ['폭염주의보']],
    ['경기도 광주시', []],
    ['광산구', ['폭염주의보', '열대야주의보']],
    ['영광군 낙월면', []],
  ])('every area of %s has %j', (name, expectedNames) => {
    const matchingAreas = areas.filter((area) => formatArea(area).includes(name));

    expect(matchingAreas).not.toHaveLength(0);
    for (const area of matchingAreas) {
      expect(findAreaWarnings(heatStatus, area).map((warning) => warning.name)).toEqual(expectedNames);
    }
  });
});

test('the recorded empty status has no warning', () => {
  const status = parseWarningStatus(readReferenceText('samples/kma/pwn-status-20260926-none.json'));

  expect(status).toMatchObject({
    issuedAt: '2026-09-26T03:00:00.000Z',
    warnings: [],
    preliminaryWarnings: [],
  });
});

test.each([
  ['2026-09-01T22:59', 'error-03-no-data.json'],
  ['2026-09-02T08:00', 'pwn-status-20260901-heat.json'],
  ['2026-10-02T00:45', 'pwn-status-20260926-none.json'],
])('the replay at %s serves %s', async (kstTime, fileName) => {
  process.env.REPLAY_DIRECTORY = getReferencePath('samples');
  const now = new Date(`${kstTime}+09:00`);
  const { body } = await warningReplayHandlers.getPwnStatus!({
    params: { dataType: 'JSON' },
    now,
    scenario: 'replay',
  });

  expect(JSON.parse(String(body))).toEqual(JSON.parse(readReferenceText(`samples/kma/${fileName}`)));
});

describe('every recorded bulletin', () => {
  const rows = ['pwn-status-20260901-heat.json', 'wrn-msg-20260926.json'].flatMap(
    (fileName) => parseEnvelope(readReferenceText(`samples/kma/${fileName}`)).rows,
  );
  const bulletins = rows.map((row) => ({ t6: row.t6, status: parseWarningStatus(createWarningBody(row)) }));

  test('is written back unchanged from its parsed form', () => {
    for (const { t6, status } of bulletins) {
      const lines = status.warnings.map(
        ({ name, zoneGroups }) => `o ${name} : ${formatZoneGroups(zoneGroups)}`,
      );

      expect(lines.join('\r\n') || 'o 없 음').toBe(t6);
    }
  });

  test('has readable preliminary warnings', () => {
    expect(bulletins.filter(({ status }) => status.preliminaryWarnings === null)).toEqual([]);
  });

  test('names only known zones on land', () => {
    const landGroups = bulletins
      .flatMap(({ status }) => status.warnings)
      .flatMap(({ hazard, zoneGroups }) => (hazard === '풍랑' ? [] : zoneGroups));
    const unknownNames = landGroups.flatMap(({ regionName, zoneNames }) => {
      const region = resolveRegion(regionName);
      return region.isKnown ? zoneNames.filter((name) => !resolveZone(name, region).isKnown) : [regionName];
    });

    expect(unknownNames).toEqual([]);
  });

  test('keeps its sea warnings away from every area', () => {
    const warnings = bulletins.flatMap(({ status }) =>
      status.warnings.filter(({ hazard }) => hazard === '풍랑'),
    );

    expect(areas.flatMap((area) => findAreaWarnings({ ...heatStatus, warnings }, area))).toEqual([]);
  });
});

describe.each([
  { form: 'a warning for', isExclusion: false },
  { form: 'a warning for the region except', isExclusion: true },
])('$form each land zone', ({ isExclusion }) => {
  const zones = oracleZones.filter(({ region, id }) => !isExclusion || region.id !== id);

  function createStatus({ id, name, region }: OracleZone): WarningStatus {
    const list = id === region.id ? name : `${region.name}(${name}${isExclusion ? ' 제외' : ''})`;
    return createWarningStatus(`o 강풍주의보 : ${list}`);
  }

  function isCovered(areaZone: OracleZone, zone: OracleZone): boolean {
    if (!isExclusion) return isWithinOracleZone(areaZone, zone.id);
    return isWithinOracleZone(areaZone, zone.region.id) && !isWithinOracleZone(areaZone, zone.id);
  }

  const violations = { omitted: [] as string[], overstated: [] as string[], misplaced: [] as string[] };

  function recordViolations(zone: OracleZone, area: Area, warning: AreaWarning | undefined): void {
    const { candidates, districtZones } = getOracleZones(area);
    const description = `${zone.name}: ${formatArea(area)}`;
    if (!warning) {
      if (candidates.some((candidate) => isCovered(candidate, zone))) violations.omitted.push(description);
    } else if (warning.qualifiers.length === 0) {
      if (!candidates.every((candidate) => isCovered(candidate, zone)))
        violations.overstated.push(description);
    } else if (!districtZones.some((districtZone) => isCovered(districtZone, zone))) {
      violations.misplaced.push(description);
    }
  }

  beforeAll(() => {
    for (const zone of zones) {
      const status = createStatus(zone);
      for (const area of areas) recordViolations(zone, area, findAreaWarnings(status, area)[0]);
    }
  });

  test('reaches every area that it can cover', () => {
    expect(violations.omitted).toEqual([]);
  });

  test('is unqualified only in areas that it certainly covers', () => {
    expect(violations.overstated).toEqual([]);
  });

  test('is qualified only in districts that it partly covers', () => {
    expect(violations.misplaced).toEqual([]);
  });
});

test('the oracle places every area in a zone, and an area in every zone', () => {
  const candidateLists = areas.map((area) => getOracleZones(area).candidates);
  const occupiedIds = new Set(candidateLists.flat().flatMap(({ lineage }) => lineage));

  expect(candidateLists.filter((candidates) => candidates.length === 0)).toEqual([]);
  expect(oracleZones.filter(({ id }) => !occupiedIds.has(id))).toEqual([]);
});
