import { DAY_MS, getEpochMs, HOUR_MS, type Instant, MINUTE_MS } from '@/domain/time';

import type { Language } from './language';
import { cloudMessages } from './messages/clouds';

/** `32 min ago`, `1시간 42분 전`, `2 days ago`. */
export function formatFrameAge(validAt: Instant, now: Instant, language: Language): string {
  const messages = cloudMessages[language];
  const ageMs = getEpochMs(now) - getEpochMs(validAt);
  const minutes = Math.floor((ageMs % HOUR_MS) / MINUTE_MS);
  if (ageMs < MINUTE_MS) return messages.justNow;
  if (ageMs < HOUR_MS) return messages.minutesAgo(minutes);
  if (ageMs < DAY_MS) return messages.hoursAgo(Math.floor(ageMs / HOUR_MS), minutes);
  return messages.daysAgo(Math.floor(ageMs / DAY_MS));
}
