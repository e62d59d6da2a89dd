// What the February 2024 source lacks or misstates. Neighbourhood codes here have eight digits.
import type { Position } from '@/domain/area';

export const PROVINCES = [
  { code: '11', name: '서울특별시', englishName: 'Seoul' },
  { code: '12', name: '전남광주통합특별시', englishName: 'Jeonnam-Gwangju' },
  { code: '26', name: '부산광역시', englishName: 'Busan' },
  { code: '27', name: '대구광역시', englishName: 'Daegu' },
  { code: '28', name: '인천광역시', englishName: 'Incheon' },
  { code: '30', name: '대전광역시', englishName: 'Daejeon' },
  { code: '31', name: '울산광역시', englishName: 'Ulsan' },
  { code: '36', name: '세종특별자치시', englishName: 'Sejong' },
  { code: '41', name: '경기도', englishName: 'Gyeonggi-do' },
  { code: '43', name: '충청북도', englishName: 'Chungcheongbuk-do' },
  { code: '44', name: '충청남도', englishName: 'Chungcheongnam-do' },
  { code: '47', name: '경상북도', englishName: 'Gyeongsangbuk-do' },
  { code: '48', name: '경상남도', englishName: 'Gyeongsangnam-do' },
  { code: '50', name: '제주특별자치도', englishName: 'Jeju-do' },
  { code: '51', name: '강원특별자치도', englishName: 'Gangwon-do' },
  { code: '52', name: '전북특별자치도', englishName: 'Jeonbuk-do' },
];

/** 광주광역시 and 전라남도 merged on 2026-07-01. */
export const PROVINCE_CODE_CHANGES: Record<string, string> = { '29': '12', '46': '12' };

/** The districts of the merged province. Their neighbourhoods keep their last three digits. */
export const DISTRICT_CODE_CHANGES: Record<string, string> = {
  '29110': '12210',
  '29140': '12240',
  '29155': '12270',
  '29170': '12300',
  '29200': '12330',
  '46110': '12110',
  '46130': '12130',
  '46150': '12150',
  '46170': '12170',
  '46230': '12190',
  '46710': '12710',
  '46720': '12720',
  '46730': '12730',
  '46770': '12740',
  '46780': '12750',
  '46790': '12760',
  '46800': '12770',
  '46810': '12780',
  '46820': '12790',
  '46830': '12800',
  '46840': '12810',
  '46860': '12820',
  '46870': '12830',
  '46880': '12840',
  '46890': '12850',
  '46900': '12860',
  '46910': '12870',
};

/** The districts created in 2026, and Sejong, which has no district level. */
export const DISTRICT_OVERRIDES = [
  { code: '28125', name: '제물포구', englishName: 'Jemulpo-gu' },
  { code: '28155', name: '영종구', englishName: 'Yeongjong-gu' },
  { code: '28275', name: '서해구', englishName: 'Seohae-gu' },
  { code: '28290', name: '검단구', englishName: 'Geomdan-gu' },
  { code: '36110', name: '', englishName: '' },
  { code: '41591', name: '화성시 만세구', englishName: 'Hwaseong-si Manse-gu' },
  { code: '41593', name: '화성시 효행구', englishName: 'Hwaseong-si Hyohaeng-gu' },
  { code: '41595', name: '화성시 병점구', englishName: 'Hwaseong-si Byeongjeom-gu' },
  { code: '41597', name: '화성시 동탄구', englishName: 'Hwaseong-si Dongtan-gu' },
];

/** Each row renumbers `count` consecutive codes. A code in two rows is split, and its first row takes the boundary. */
export const CODE_RANGE_CHANGES: [firstOldCode: number, firstNewCode: number, count: number][] = [
  // 제물포구 and 영종구
  [28140101, 28125101, 7],
  [28110101, 28125108, 44],
  [28110145, 28155101, 8],
  // 서해구 and 검단구
  [28260103, 28275101, 10],
  [28260122, 28275111, 1],
  [28260101, 28290101, 2],
  [28260113, 28290103, 3],
  [28260117, 28290106, 5],
  // 화성시 만세구
  [41590140, 41591101, 1],
  [41590256, 41591250, 1],
  [41590259, 41591253, 1],
  [41590262, 41591256, 1],
  [41590330, 41591310, 1],
  [41590340, 41591320, 1],
  [41590350, 41591330, 1],
  [41590360, 41591340, 1],
  [41590370, 41591350, 1],
  [41590400, 41591360, 1],
  // 화성시 효행구
  [41590123, 41593101, 2],
  [41590253, 41593250, 1],
  [41590310, 41593310, 1],
  [41590320, 41593320, 1],
  [41590410, 41593330, 1],
  // 화성시 동탄구, which shares 능동 (41590118) with 병점구
  [41590118, 41597101, 1],
  [41590127, 41597102, 2],
  [41590129, 41597115, 1],
  [41590130, 41597105, 10],
  // 화성시 병점구
  [41590116, 41595101, 7],
  [41590125, 41595108, 2],
  // 양지읍, 대소읍 and 금수강산면
  [41461360, 41461262, 1],
  [43770340, 43770256, 1],
  [47840350, 47840355, 1],
];

/** New names, by current code. */
export const RENAMES: Record<string, string> = {
  '27710380': '구지읍',
  '41461262': '양지읍',
  '41597115': '여울동',
  '43770256': '대소읍',
  '47840355': '금수강산면',
};

/** English names that the source misspells or that have no suffix, by Korean name. */
export const ENGLISH_NAME_OVERRIDES: Record<string, string> = {
  답십리동: 'Dapsimni-dong',
  독도: 'Dokdo',
  맹동면: 'Maengdong-myeon',
  보광동2가: 'Bogwang-dong 2-ga',
  보광동3가: 'Bogwang-dong 3-ga',
  사벌국면: 'Sabeolguk-myeon',
  석장리동: 'Seokjangni-dong',
  엄사면: 'Eomsa-myeon',
  와동동: 'Wadong-dong',
  왕정동: 'Wangjeong-dong',
  용산동2가: 'Yongsan-dong 2-ga',
};

/** 독도 is part of 울릉읍, 90 km from the rest of it. It is a separate area here, as in KMA's table. */
export const DOKDO = { code: '47940330', name: '독도', parentCode: '47940250', minLon: 131.5 };

/**
 * The main settlements of areas whose centroid is two or more grid cells away from it, by current code.
 * Source: Korea Meteorological Administration (KOGL Type 1).
 */
export const POSITION_OVERRIDES: Record<string, Position> = {
  '12130360': { lat: 34.0225, lon: 127.314 }, // 여수시 삼산면
  '12830380': { lat: 35.1991, lon: 126.1396 }, // 낙월면
  '43760360': { lat: 36.6575, lon: 127.7395 }, // 청천면
  '47280340': { lat: 36.6531, lon: 128.2616 }, // 문경시 산북면
  '47750340': { lat: 36.2729, lon: 128.8982 }, // 현서면
  '47770360': { lat: 36.5346, lon: 129.4095 }, // 영해면
  '47770380': { lat: 36.5433, lon: 129.3507 }, // 영덕군 창수면
  '47920340': { lat: 36.9322, lon: 128.9172 }, // 봉화군 춘양면
  '47940330': { lat: 37.24144, lon: 131.86485 }, // 독도
  '48850310': { lat: 35.1853, lon: 127.6276 }, // 화개면
  '50110259': { lat: 33.5312, lon: 126.6362 }, // 조천읍
  '50130112': { lat: 33.2517, lon: 126.4265 }, // 중문동
  '51110310': { lat: 37.9075, lon: 127.7834 }, // 춘천시 동면
  '51150320': { lat: 37.6699, lon: 128.8402 }, // 왕산면
  '51150370': { lat: 37.8574, lon: 128.8392 }, // 연곡면
  '51230310': { lat: 37.3764, lon: 129.2281 }, // 근덕면
  '51820330': { lat: 38.2545, lon: 128.561 }, // 토성면
  '52130146': { lat: 35.9714, lon: 126.6813 }, // 소룡동
  '52130390': { lat: 36.1166, lon: 125.9791 }, // 옥도면
};
