import { airMessages } from './air';

test('the Korean cause of a bad grade names the concentration', () => {
  expect(airMessages.ko.highCause('오존')).toBe('오존 농도가 높아요');
});
