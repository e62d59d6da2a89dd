import { createReading, createStation } from '../../../test/utils/airKorea';
import { getAllAreas } from '../catalogue';
import { createMarkers, getMapPoint, MAP_HEIGHT_KM, MAP_WIDTH_KM } from './mapGeometry';

test('every area, from 백령도 to 독도 and 제주, is on the map', () => {
  const outsideAreas = getAllAreas().filter((area) => {
    const { x, y } = getMapPoint(area);
    return x < 0 || x > MAP_WIDTH_KM || y < 0 || y > MAP_HEIGHT_KM;
  });

  expect(outsideAreas).toEqual([]);
});

test('an outdated reading has a marker without a grade', () => {
  const readings = [
    createReading({ pm10: 20 }),
    createReading({ pm10: 200, measuredAt: '2026-09-01T05:00:00.000Z' }),
  ];

  expect(createMarkers(readings, [createStation()]).map(({ grade }) => grade)).toEqual([1, null]);
});
