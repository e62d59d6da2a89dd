import { josa } from 'es-hangul';

import type { Grade, Pollutant } from '@/domain/air/grades';
import type { MissingReason } from '@/domain/air/readings';

import { defineMessages } from '../language';

/** For a time such as `Yesterday 14:00` inside a phrase. */
function lowerCaseFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export const airMessages = defineMessages({
  en: {
    grades: { 1: 'Good', 2: 'Moderate', 3: 'Unhealthy', 4: 'Very unhealthy' } as Record<Grade, string>,
    noGrade: 'No data',
    /** For columns and one-line summaries. */
    shortNames: {
      pm10: 'PM10',
      pm25: 'PM2.5',
      o3Ppm: 'O₃',
      no2Ppm: 'NO₂',
      coPpm: 'CO',
      so2Ppm: 'SO₂',
    } as Record<Pollutant, string>,
    /** For sentences and screen readers. */
    names: {
      pm10: 'PM10',
      pm25: 'PM2.5',
      o3Ppm: 'Ozone',
      no2Ppm: 'Nitrogen dioxide',
      coPpm: 'Carbon monoxide',
      so2Ppm: 'Sulphur dioxide',
    } as Record<Pollutant, string>,
    /** For the station's rows. */
    fullNames: {
      pm10: 'PM10',
      pm25: 'PM2.5',
      o3Ppm: 'O₃',
      no2Ppm: 'NO₂',
      coPpm: 'CO',
      so2Ppm: 'SO₂',
    } as Record<Pollutant, string>,
    missingReasons: {
      communication: 'No signal',
      calibration: 'Calibrating',
      maintenance: 'Maintenance',
      invalidData: 'Invalid data',
      other: 'Unavailable',
    } as Record<MissingReason, string>,
    separator: ', ',
    measuredAt: (time: string) => `Measured ${lowerCaseFirst(time)}`,
    stationTitle: (name: string) => `${name} station`,

    views: { list: 'List', map: 'Map' },
    showingSaved: 'Showing saved readings.',
    unavailable: 'Air quality unavailable',
    disclaimer: 'Live values are provisional. Cheoma calculates the grades and averages.',

    nearestStation: 'Nearest station',
    distanceFrom: (distance: string, areaName: string) => `${distance} from ${areaName}`,
    stationsUnavailable: 'Could not load the station locations.',
    noNearestStation: 'No station is reporting dust right now.',
    dustForecast: 'Dust forecast',
    issuedAt: (time: string) => `Issued ${lowerCaseFirst(time)}`,
    forecastUnavailable: 'Could not load the dust forecast.',
    provinceAverages: 'Province averages',
    dueTo: (pollutantName: string) => `due to ${pollutantName}`,

    average: 'Average',
    stations: 'Stations',
    stationCount: (count: number): string => (count === 1 ? '1 station' : `${count} stations`),
    sortOrders: { name: 'By name', grade: 'Worst first' },
    unknownProvince: 'No readings for this province',
    unknownStation: 'No readings for this station',
    unknownHint: 'AirKorea does not list it at the moment.',
    showAir: 'Show air quality',

    overallGrade: 'Overall grade',
    allGood: 'Everything measured is good',
    moderateCause: (pollutantName: string) => `${pollutantName} is moderate`,
    highCause: (pollutantName: string) => `${pollutantName} is high`,
    notReporting: 'This station is not reporting',
    last24Hours: 'Last 24 hours',
    historyRange: (min: number, max: number) => `Low ${min}, high ${max}`,
    historyLatest: (value: string, time: string) => `latest ${value} at ${time}`,
    noHistory: 'No values in the last 24 hours.',
    historyUnavailable: 'Could not load the last 24 hours.',
    address: 'Address',

    mapUnavailable: 'Map unavailable',
    mapLabel: 'Map of stations',
    mapHint: 'Tap a station. Pinch to zoom.',
    mapStepHint: 'Steps through the stations, nearest first.',
    yourLocation: 'You',
    islands: { ulleungdo: 'Ulleungdo', dokdo: 'Dokdo' },
  },
  ko: {
    grades: { 1: '좋음', 2: '보통', 3: '나쁨', 4: '매우 나쁨' },
    noGrade: '자료 없음',
    shortNames: { pm10: '미세', pm25: '초미세', o3Ppm: 'O₃', no2Ppm: 'NO₂', coPpm: 'CO', so2Ppm: 'SO₂' },
    names: {
      pm10: '미세먼지',
      pm25: '초미세먼지',
      o3Ppm: '오존',
      no2Ppm: '이산화질소',
      coPpm: '일산화탄소',
      so2Ppm: '아황산가스',
    },
    fullNames: {
      pm10: '미세먼지 PM10',
      pm25: '초미세먼지 PM2.5',
      o3Ppm: '오존 O₃',
      no2Ppm: '이산화질소 NO₂',
      coPpm: '일산화탄소 CO',
      so2Ppm: '아황산가스 SO₂',
    },
    missingReasons: {
      communication: '통신 장애',
      calibration: '교정 중',
      maintenance: '점검 중',
      invalidData: '자료 이상',
      other: '측정 불가',
    },
    separator: ' · ',
    measuredAt: (time) => `${time} 측정`,
    stationTitle: (name) => `${name} 측정소`,

    views: { list: '목록', map: '지도' },
    showingSaved: '저장된 측정값이에요.',
    unavailable: '대기 정보를 불러오지 못했어요',
    disclaimer: '실시간 값은 확정 전 자료예요. 등급과 평균은 처마가 계산해요.',

    nearestStation: '가까운 측정소',
    distanceFrom: (distance, areaName) => `${areaName}에서 ${distance}`,
    stationsUnavailable: '측정소 위치를 불러오지 못했어요.',
    noNearestStation: '지금 미세먼지를 측정하는 곳이 없어요.',
    dustForecast: '미세먼지 예보',
    issuedAt: (time) => `${time} 발표`,
    forecastUnavailable: '미세먼지 예보를 불러오지 못했어요.',
    provinceAverages: '시도별 평균',
    dueTo: (pollutantName) => `${pollutantName} 기준`,

    average: '평균',
    stations: '측정소',
    stationCount: (count) => `측정소 ${count}곳`,
    sortOrders: { name: '이름순', grade: '나쁜 순' },
    unknownProvince: '이 시도의 측정값이 없어요',
    unknownStation: '이 측정소의 측정값이 없어요',
    unknownHint: '지금은 에어코리아 목록에 없어요.',
    showAir: '대기 정보 보기',

    overallGrade: '종합 등급',
    allGood: '측정한 항목이 모두 좋아요',
    moderateCause: (pollutantName) => `${josa(pollutantName, '이/가')} 보통 수준이에요`,
    highCause: (pollutantName) => `${pollutantName} 농도가 높아요`,
    notReporting: '지금은 측정값이 들어오지 않아요',
    last24Hours: '지난 24시간',
    historyRange: (min, max) => `최저 ${min} · 최고 ${max}`,
    historyLatest: (value, time) => `${time} 기준 ${value}`,
    noHistory: '지난 24시간의 측정값이 없어요.',
    historyUnavailable: '지난 24시간 자료를 불러오지 못했어요.',
    address: '주소',

    mapUnavailable: '지도를 보여 드릴 수 없어요',
    mapLabel: '측정소 지도',
    mapHint: '두 손가락으로 확대하고 측정소를 눌러 보세요.',
    mapStepHint: '가까운 측정소부터 차례로 선택해요.',
    yourLocation: '내 위치',
    islands: { ulleungdo: '울릉도', dokdo: '독도' },
  },
});
