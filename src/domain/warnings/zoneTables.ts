// The exceptions to the rule that a city or county is one warning zone with its own name.
// Source of the facts: Korea Meteorological Administration, warning zones in effect from 2026-06-01.

/** The name under which a bulletin lists a province, where it is not the catalogue's name. */
export const REGION_NAMES: Record<string, string> = {
  서울특별시: '서울',
  부산광역시: '부산',
  대구광역시: '대구',
  인천광역시: '인천',
  대전광역시: '대전',
  울산광역시: '울산',
  세종특별자치시: '세종',
  강원특별자치도: '강원도',
  전북특별자치도: '전북자치도',
  전남광주통합특별시: '전라남도',
  제주특별자치도: '제주도',
};

/** Districts by province and by the path of their zone, which starts at its region and is separated by `/`. */
export const DISTRICTS_BY_ZONE: Record<string, Record<string, string[]>> = {
  서울특별시: {
    '서울/서울서북권': ['마포구', '서대문구', '용산구', '은평구', '종로구', '중구'],
    '서울/서울동북권': ['강북구', '광진구', '노원구', '도봉구', '동대문구', '성동구', '성북구', '중랑구'],
    '서울/서울서남권': ['강서구', '관악구', '구로구', '금천구', '동작구', '양천구', '영등포구'],
    '서울/서울동남권': ['강남구', '강동구', '서초구', '송파구'],
  },
  부산광역시: {
    '부산/부산동부': ['기장군', '남구', '수영구', '해운대구'],
    '부산/부산중부': ['금정구', '동래구', '부산진구', '북구', '사상구', '연제구'],
    '부산/부산서부': ['강서구', '동구', '사하구', '서구', '영도구', '중구'],
  },
  대구광역시: { '대구/대구중부': ['남구', '달서구', '동구', '북구', '서구', '수성구', '중구'] },
  // The inner 인천 is the city without its two counties.
  인천광역시: {
    '인천/인천/인천영종': ['영종구'],
    '인천/인천/인천남부': ['남동구', '미추홀구', '연수구', '제물포구'],
    '인천/인천/인천북부': ['검단구', '계양구', '부평구', '서해구'],
  },
  울산광역시: { '울산/울산동부': ['남구', '동구', '북구', '중구'], '울산/울산서부': ['울주군'] },
  전남광주통합특별시: { '광주/광주동부': ['남구', '동구', '북구', '서구'], '광주/광주서부': ['광산구'] },
  경상북도: { '울릉도.독도': ['울릉군'] },
  제주특별자치도: { '제주도/제주시(산지 제외)': ['제주시'], '제주도/서귀포시(산지 제외)': ['서귀포시'] },
};

/** The parent path of each subzone that a warning for its district's zone does not cover. */
export const DETACHED_SUBZONE_PARENTS: Record<string, string> = {
  '백령도.대청도': '서해5도',
  '연평도.우도': '서해5도',
  '거문도.초도': '전라남도',
  '흑산도.홍도': '전라남도',
  추자도: '제주도',
  제주도산지: '제주도',
};

/** Stands for every neighbourhood of the district that no subzone names. */
export const OTHERS = '*';

/** Neighbourhoods or wards by subzone. One that is in several subzones can be in any of them. */
export type Subzones = Record<string, string[]>;

/** Creates subzones such as 김천북부 and 김천남부, any of which can hold any neighbourhood. */
function splitByDirection(zoneName: string, directions: string[]): Record<string, Subzones> {
  return { [zoneName]: Object.fromEntries(directions.map((direction) => [zoneName + direction, [OTHERS]])) };
}

/** Creates the 평지 and 산지 subzones. `mixedNames` are the neighbourhoods that reach into both. */
function splitByElevation(
  zoneName: string,
  mountainNames: string[],
  mixedNames: string[] = [],
): Record<string, Subzones> {
  return {
    [zoneName]: {
      [`${zoneName}평지`]: [OTHERS, ...mixedNames],
      [`${zoneName}산지`]: [...mountainNames, ...mixedNames],
    },
  };
}

const JIRISAN_TOWNSHIPS = ['광의면', '마산면', '산동면', '토지면'];
const INLAND_JEJU = [OTHERS, '구좌읍', '한경면', '한림읍'];
const INLAND_SEOGWIPO = [OTHERS, '대정읍', '성산읍', '표선면'];

/** The subzones of each split zone, by province. */
export const SUBZONES: Record<string, Record<string, Subzones>> = {
  대구광역시: { 달성: { 달성북부: ['다사읍', '하빈면'], 달성남부: [OTHERS] } },
  인천광역시: {
    강화: { 강화: [OTHERS, '서도면'], '연평도.우도': ['서도면'] },
    옹진: { 옹진: [OTHERS], '백령도.대청도': ['대청면', '백령면'], '연평도.우도': ['연평면'] },
  },
  세종특별자치시: { 세종: { 세종북부: ['소정면', '전동면', '전의면', '조치원읍'], 세종남부: [OTHERS] } },
  경기도: {
    용인: { 용인서북부: ['기흥구', '수지구'], 용인동북부: [OTHERS], 용인남부: [OTHERS] },
    ...splitByDirection('파주', ['동북부', '서북부', '남부']),
    ...splitByDirection('여주', ['동남부', '서부']),
    ...splitByDirection('양평', ['동부', '서부']),
  },
  // A mountain township that reaches the coast counts as mixed.
  강원특별자치도: {
    ...splitByElevation('강릉', ['성산면', '왕산면'], ['연곡면']),
    ...splitByElevation('고성', ['수동면'], ['간성읍']),
    ...splitByElevation('동해', ['달방동', '비천동', '삼화동', '신흥동', '이기동', '이로동']),
    ...splitByElevation('삼척', ['가곡면', '노곡면', '도계읍', '미로면', '신기면', '하장면']),
    ...splitByElevation('속초', [], ['교동', '노학동', '대포동', '도문동', '설악동']),
    ...splitByElevation('양구', ['해안면']),
    ...splitByElevation('양양', ['서면'], ['강현면', '현북면']),
    ...splitByElevation('인제', ['기린면', '북면', '상남면', '서화면']),
    ...splitByElevation('정선', ['고한읍', '북평면', '사북읍', '여량면', '임계면', '화암면']),
    ...splitByElevation('평창', ['대관령면', '진부면']),
    ...splitByElevation('홍천', ['내면']),
  },
  충청북도: { 청주: { 청주동부: ['가덕면', '남일면', '낭성면', '문의면', '미원면'], 청주서부: [OTHERS] } },
  충청남도: {
    보령: { '보령(도서제외)': [OTHERS, '오천면'], 보령도서: ['오천면'] },
    ...splitByDirection('홍성', ['동부', '서부']),
  },
  전북특별자치도: {
    군산: { '군산(옥도면 제외)': [OTHERS], '군산옥도면(어청도 제외)': ['옥도면'], 군산어청도: ['옥도면'] },
    부안: { '부안(위도면 제외)': [OTHERS], 부안위도면: ['위도면'] },
  },
  전남광주통합특별시: {
    구례: { 구례평지: [OTHERS, ...JIRISAN_TOWNSHIPS], 구례산간: JIRISAN_TOWNSHIPS },
    신안: { '신안(흑산면제외)': [OTHERS], '흑산도.홍도': ['흑산면'] },
    여수: { 여수: [OTHERS], '거문도.초도': ['삼산면'] },
    영광: { '영광(낙월면 제외)': [OTHERS], 영광낙월면: ['낙월면'] },
    완도: { '완도(여서도 제외)': [OTHERS, '청산면'], 완도여서도: ['청산면'] },
    ...splitByDirection('고흥', ['북부', '남부']),
    ...splitByDirection('곡성', ['북부', '남부']),
    ...splitByDirection('나주', ['동남부', '서북부']),
    ...splitByDirection('무안', ['북부', '남부']),
    ...splitByDirection('해남', ['북부', '남부']),
  },
  경상북도: {
    ...splitByElevation('봉화', ['석포면', '소천면', '재산면']),
    ...splitByElevation('영양', ['수비면', '일월면']),
    ...splitByElevation('울진', ['금강송면']),
    ...splitByDirection('경주', ['중북부', '동부', '남부', '서부']),
    ...splitByDirection('김천', ['북부', '남부']),
    ...splitByDirection('안동', ['북부', '동남부', '서부']),
  },
  경상남도: {
    ...splitByDirection('거창', ['북부', '남부']),
    ...splitByDirection('산청', ['북부', '서남부', '동남부']),
    ...splitByDirection('하동', ['북부', '남부']),
    ...splitByDirection('함양', ['중부', '서북부']),
    ...splitByDirection('합천', ['서북부', '중부', '남부']),
  },
  // Jeju's zones are bands of elevation, which cut across its neighbourhoods.
  제주특별자치도: {
    '제주시(산지 제외)': {
      제주시북부: [OTHERS],
      제주시동부: ['구좌읍', '우도면'],
      제주시서부: ['한경면', '한림읍'],
      제주시중산간: INLAND_JEJU,
      제주도산지: INLAND_JEJU,
      추자도: ['추자면'],
    },
    '서귀포시(산지 제외)': {
      서귀포시남부: [OTHERS],
      서귀포시동부: ['성산읍', '표선면'],
      서귀포시서부: ['대정읍'],
      서귀포시중산간: INLAND_SEOGWIPO,
      제주도산지: INLAND_SEOGWIPO,
    },
  },
};
