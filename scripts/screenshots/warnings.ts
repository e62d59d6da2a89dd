import type { Shot } from './shot';
import type { ScenarioName } from '../../dev/mockServer/scenarios';
import { AEWOL_EUP, SEOGYO_DONG } from '../../test/utils/userData';

const YEONGOK_MYEON = '5115037000';

function createDetailShot(name: string, scenario: ScenarioName, areaCode: string = SEOGYO_DONG): Shot {
  return { name, path: `/warnings?areaKey=${areaCode}`, params: { scenario }, areaCodes: [areaCode] };
}

function createLinesShot(name: string, scenario: ScenarioName, areaCode: string = SEOGYO_DONG): Shot {
  return { name, params: { scenario, location: 'denied' }, areaCodes: [areaCode] };
}

const relaunchOfflineLater: Shot['prepare'] = ({ relaunch }) =>
  relaunch({ params: { scenario: 'offline', location: 'denied', clock: '2026-10-13T16:30' } });

export const warningsShots: Shot[] = [
  createLinesShot('lines', 'heatWave'),
  createLinesShot('lines-split-district', 'snow', AEWOL_EUP),
  { ...createLinesShot('lines-stale', 'heatWave'), prepare: relaunchOfflineLater },
  { ...createLinesShot('lines-unchecked', 'default'), prepare: relaunchOfflineLater },
  createDetailShot('detail', 'heatWave'),
  createDetailShot('detail-split-district', 'snow', YEONGOK_MYEON),
  createDetailShot('detail-none', 'default'),
  { ...createDetailShot('detail-loading', 'slow'), isLoading: true },
  createDetailShot('detail-failed', 'offline'),
  { ...createDetailShot('detail-stale', 'coldWave'), prepare: relaunchOfflineLater },
  { ...createDetailShot('detail-stale-none', 'default'), prepare: relaunchOfflineLater },
  { name: 'detail-unknown-area', path: '/warnings?areaKey=0' },
];
