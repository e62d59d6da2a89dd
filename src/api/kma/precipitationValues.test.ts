import { readPrecipitationAmount, readPrecipitationCode } from './precipitationValues';

test.each([
  ['강수없음', 0, 0],
  ['적설없음', 0, 0],
  ['-', 0, 0],
  ['0', 0, 0],
  [null, 0, 0],
  ['1mm 미만', 0, 1],
  ['1.0mm 미만', 0, 1],
  ['0.5cm 미만', 0, 0.5],
  ['4.0mm', 4, 4],
  ['0.4', 0.4, 0.4],
  ['30.0~50.0mm', 30, 50],
  ['50.0mm 이상', 50, null],
  ['5.0cm 이상', 5, null],
])('reads the amount %j as %j to %j', (field, min, max) => {
  expect(readPrecipitationAmount(field)).toEqual({ kind: 'amount', min, max });
});

test.each([undefined, '', '-998.9', '900', '약한 비', '50.0~30.0mm', '1.2.3mm'])(
  'reads the amount %j as unknown',
  (field) => {
    expect(readPrecipitationAmount(field)).toBeNull();
  },
);

test.each([
  ['0', { kind: 'amount', min: 0, max: 0 }],
  ['3', { kind: 'intensity', level: 3 }],
  ['4', null],
  ['0.4', null],
])('reads the code %j as %j', (field, expected) => {
  expect(readPrecipitationCode(field)).toEqual(expected);
});
