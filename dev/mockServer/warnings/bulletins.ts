import { addMilliseconds, DAY_MS, formatKst } from '@/domain/time';

import type { ScenarioName } from '../scenarios';

interface Bulletin {
  warnings: string[];
  /** The zones of each hazard that is expected early tomorrow. */
  preliminaryZones?: Record<string, string>;
}

/** Invented bulletins in KMA's format. Each covers 서울 마포구, which is in 서울서북권. */
const BULLETINS: Partial<Record<ScenarioName, Bulletin>> = {
  heatWave: {
    warnings: [
      '열대야주의보 : 경기도(부천, 수원, 안양), 서울, 인천(인천남부, 인천북부), 부산',
      '폭염경보 : 경기도(가평, 연천 제외), 서울, 대구',
      '폭염주의보 : 경기도(가평, 연천), 경상북도(경주중북부, 경주남부, 경주서부), 제주도(제주시북부), 부산',
    ],
  },
  coldWave: {
    warnings: [
      '건조주의보 : 강원도(강릉평지, 동해평지), 서울(서울서북권, 서울동북권), 부산',
      '한파경보 : 경기도, 강원도(강릉평지, 동해평지 제외), 충청북도, 서울',
      '한파주의보 : 강원도(강릉평지, 동해평지), 충청남도(보령도서 제외), 인천, 대전, 세종',
    ],
  },
  snow: {
    warnings: [
      '풍랑주의보 : 동해중부안쪽먼바다, 제주도앞바다(제주도북부앞바다)',
      '대설경보 : 제주도(제주도산지), 울릉도.독도',
      '대설주의보 : 경기도(안성, 평택, 용인남부 제외), 강원도(태백, 평창산지, 강릉산지), 제주도(제주시중산간), 서울',
    ],
    preliminaryZones: { 한파: '경기도(연천, 포천), 강원도(철원, 강릉산지), 서울(서울서북권, 서울동북권)' },
  },
  raining: {
    warnings: ['호우주의보 : 경기도(고양, 김포, 파주남부), 서울(서울서남권, 서울서북권), 인천(강화)'],
    preliminaryZones: { 강풍: '서해5도, 충청남도(태안, 보령(도서제외)), 부산' },
  },
};

/** Returns the fields `t6` and `t7` of `scenario`. */
export function createBulletinTexts(scenario: ScenarioName, now: Date): { t6: string; t7: string } {
  const { warnings = [], preliminaryZones = {} } = BULLETINS[scenario] ?? {};
  const period = `${formatKst(addMilliseconds(now, DAY_MS), 'MM월 DD일')} 새벽(00시~06시)`;
  const preliminaryWarnings = Object.entries(preliminaryZones).map(
    ([hazard, zones], index) => `(${index + 1}) ${hazard} 예비특보\r\no ${period} : ${zones}`,
  );
  return {
    t6: warnings.map((warning) => `o ${warning}`).join('\r\n') || 'o 없 음',
    t7: preliminaryWarnings.join('\r\n') || 'o 없음',
  };
}
