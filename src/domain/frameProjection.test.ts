import { findFramePixel } from './frameProjection';

const ORIGIN = { lat: 38, lon: 126 };
const BUSAN = { lat: 35.18, lon: 129.075 };

test('the origin of the projection is at the centre of the satellite map, under its title bar', () => {
  expect(findFramePixel(ORIGIN, 'ir', { width: 600, height: 614 })).toEqual({ x: 300, y: 314 });
});

test('Busan is to the lower right of the origin on the radar image', () => {
  const pixel = findFramePixel(BUSAN, 'radar', { width: 635, height: 620 });

  expect(pixel).toEqual({ x: expect.closeTo(418, -1), y: expect.closeTo(346, -1) });
});

test('an image of another size has no known pixel', () => {
  expect(findFramePixel(ORIGIN, 'vis', { width: 900, height: 922 })).toBeNull();
});
