import { MINUTE_MS } from '@/domain/time';

import { formatFrameAge } from './frameAge';

test.each([
  [-5, 'just now', '방금'],
  [59, '59 min ago', '59분 전'],
  [60, '1 h ago', '1시간 전'],
  [102, '1 h 42 min ago', '1시간 42분 전'],
  [1440, '1 day ago', '1일 전'],
  [3000, '2 days ago', '2일 전'],
])('an age of %i minutes is "%s"', (minutes, english, korean) => {
  expect(formatFrameAge(0, minutes * MINUTE_MS, 'en')).toBe(english);
  expect(formatFrameAge(0, minutes * MINUTE_MS, 'ko')).toBe(korean);
});
