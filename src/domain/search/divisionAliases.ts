const GWANGJU = ['광주광역시', '광주시', '광주', 'Gwangju', 'Gwangju-si'];
const CHUNGCHEONG = ['충청도', 'Chungcheong-do'];
const GYEONGSANG = ['경상도', 'Gyeongsang-do'];
const JEOLLA = ['전라도', 'Jeolla-do'];

/** Short and former names, by province or district code. A name without its 도, 시, 군 or 구 needs no entry. */
export const divisionAliases: Record<string, string[]> = {
  11: ['서울시', 'Seoul-si'],
  12: ['전라남도', '전남', 'Jeollanam-do', 'Jeonnam', 'South Jeolla', ...JEOLLA],
  12210: GWANGJU,
  12240: GWANGJU,
  12270: GWANGJU,
  12300: GWANGJU,
  12330: GWANGJU,
  26: ['부산시', 'Busan-si', 'Pusan'],
  27: ['대구시', 'Daegu-si'],
  28: ['인천시', 'Incheon-si'],
  28125: ['중구', '동구', 'Jung-gu', 'Dong-gu'],
  28155: ['중구', 'Jung-gu', '영종도', 'Yeongjongdo'],
  28177: ['남구', 'Nam-gu'],
  28275: ['서구', 'Seo-gu'],
  28290: ['서구', 'Seo-gu'],
  28710: ['강화도', 'Ganghwado'],
  30: ['대전시', 'Daejeon-si'],
  31: ['울산시', 'Ulsan-si'],
  36: ['세종시', 'Sejong-si'],
  43: ['충북', 'Chungbuk', 'North Chungcheong', ...CHUNGCHEONG],
  44: ['충남', 'Chungnam', 'South Chungcheong', ...CHUNGCHEONG],
  47: ['경북', 'Gyeongbuk', 'North Gyeongsang', ...GYEONGSANG],
  47940: ['울릉도', 'Ulleungdo'],
  48: ['경남', 'Gyeongnam', 'South Gyeongsang', ...GYEONGSANG],
  48310: ['거제도', 'Geojedo'],
  48840: ['남해도', 'Namhaedo'],
  50: ['제주도'],
  51: ['강원도'],
  52: ['전라북도', 'Jeollabuk-do', 'North Jeolla', ...JEOLLA],
};
