import type { MoonPhaseName } from '@/domain/moon';
import type { SolarTerm } from '@/domain/solarTerms';

import { defineMessages, type Translations } from '../language';

export const moonPhaseNames: Record<MoonPhaseName, Translations<string>> = {
  new: { en: 'New moon', ko: '삭' },
  waxingCrescent: { en: 'Waxing crescent', ko: '초승달' },
  firstQuarter: { en: 'First quarter', ko: '상현달' },
  waxingGibbous: { en: 'Waxing gibbous', ko: '차오르는 달' },
  full: { en: 'Full moon', ko: '보름달' },
  waningGibbous: { en: 'Waning gibbous', ko: '기우는 달' },
  lastQuarter: { en: 'Last quarter', ko: '하현달' },
  waningCrescent: { en: 'Waning crescent', ko: '그믐달' },
};

export const solarTermNames: Record<SolarTerm, Translations<string>> = {
  sohan: { en: 'Sohan, minor cold', ko: '소한' },
  daehan: { en: 'Daehan, major cold', ko: '대한' },
  ipchun: { en: 'Ipchun, start of spring', ko: '입춘' },
  usu: { en: 'Usu, rain water', ko: '우수' },
  gyeongchip: { en: 'Gyeongchip, waking of insects', ko: '경칩' },
  chunbun: { en: 'Chunbun, spring equinox', ko: '춘분' },
  cheongmyeong: { en: 'Cheongmyeong, clear and bright', ko: '청명' },
  gogu: { en: 'Gogu, grain rain', ko: '곡우' },
  ipha: { en: 'Ipha, start of summer', ko: '입하' },
  soman: { en: 'Soman, grain buds', ko: '소만' },
  mangjong: { en: 'Mangjong, grain in ear', ko: '망종' },
  haji: { en: 'Haji, summer solstice', ko: '하지' },
  soseo: { en: 'Soseo, minor heat', ko: '소서' },
  daeseo: { en: 'Daeseo, major heat', ko: '대서' },
  ipchu: { en: 'Ipchu, start of autumn', ko: '입추' },
  cheoseo: { en: 'Cheoseo, end of heat', ko: '처서' },
  baengno: { en: 'Baengno, white dew', ko: '백로' },
  chubun: { en: 'Chubun, autumn equinox', ko: '추분' },
  hallo: { en: 'Hallo, cold dew', ko: '한로' },
  sanggang: { en: 'Sanggang, first frost', ko: '상강' },
  ipdong: { en: 'Ipdong, start of winter', ko: '입동' },
  soseol: { en: 'Soseol, minor snow', ko: '소설' },
  daeseol: { en: 'Daeseol, major snow', ko: '대설' },
  dongji: { en: 'Dongji, winter solstice', ko: '동지' },
};

function formatOrdinal(value: number): string {
  const isTeen = value >= 11 && value <= 13;
  return `${value}${(!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th'}`;
}

export const astronomyMessages = defineMessages({
  en: {
    title: 'Moon and sun',
    illumination: (percent: string) => `${percent} lit`,
    lunarDate: (month: number, day: number, isLeapMonth: boolean) =>
      `Lunar ${isLeapMonth ? 'leap ' : ''}${formatOrdinal(month)} month, ${formatOrdinal(day)} day`,
    solarTerm: (name: string) => `Today is ${name}`,
    sunrise: 'Sunrise',
    sunset: 'Sunset',
    nextFullMoon: 'Next full moon',
  },
  ko: {
    title: '달과 해',
    illumination: (percent) => `밝은 면 ${percent}`,
    lunarDate: (month, day, isLeapMonth) => `음력 ${isLeapMonth ? '윤' : ''}${month}월 ${day}일`,
    solarTerm: (name) => `오늘 절기는 ${name}`,
    sunrise: '일출',
    sunset: '일몰',
    nextFullMoon: '다음 보름달',
  },
});
