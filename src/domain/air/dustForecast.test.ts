import { getAllAreas } from '../catalogue';
import { type DustForecast, getDustForecastExpiry, getDustRegion, getLatestIssueDate } from './dustForecast';

const ISSUE_OF_11: DustForecast[] = [
  {
    date: '2027-01-13',
    pollutant: 'pm10',
    issuedAt: '2027-01-13T02:00:00.000Z',
    gradesByRegion: { 서울: 1 },
  },
];

test.each([
  ['경기도', '고양시 덕양구', '경기북부'],
  ['경기도', '광주시', '경기남부'],
  ['강원특별자치도', '고성군', '영동'],
  ['강원특별자치도', '평창군', '영서'],
  ['경상남도', '고성군', '경남'],
  ['전남광주통합특별시', '광산구', '광주'],
  ['전남광주통합특별시', '구례군', '전남'],
  ['전북특별자치도', '군산시', '전북'],
  ['인천광역시', '검단구', '인천'],
])('%s %s is in the region %s', (province, district, region) => {
  const area = getAllAreas().find(
    (candidate) => candidate.province === province && candidate.district === district,
  );

  expect(getDustRegion(area!)).toBe(region);
});

test.each([
  ['05:14', '2027-01-12'],
  ['05:15', '2027-01-13'],
])('at %s the latest issue is of %s', (time, date) => {
  expect(getLatestIssueDate(`2027-01-13T${time}+09:00`)).toBe(date);
});

test('a forecast expires when the next issue is due', () => {
  expect(getDustForecastExpiry(ISSUE_OF_11, '2027-01-13T12:00+09:00')).toEqual(
    new Date('2027-01-13T17:15+09:00'),
  );
});

test('an overdue issue is requested again only in the next hour', () => {
  expect(getDustForecastExpiry(ISSUE_OF_11, '2027-01-13T17:20+09:00')).toEqual(
    new Date('2027-01-13T18:15+09:00'),
  );
});
