import { formatAirName } from './airNames';

test.each([
  ['마포구', 'Mapo-gu'],
  ['종로', 'Jongno'],
  ['강남대로', 'Gangnam-daero'],
  ['안양8동', 'Anyang 8-dong'],
  ['중앙동(대구)', 'Jungang-dong (Daegu)'],
  ['고성(DMZ)', 'Goseong (DMZ)'],
  ['3공단', '3 Gongdan'],
  ['전남광주', 'Jeonnam-Gwangju'],
])('%s is %s in English', (name, englishName) => {
  expect(formatAirName(name, 'en')).toBe(englishName);
});
