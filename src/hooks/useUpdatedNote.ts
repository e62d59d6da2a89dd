import type { Instant } from '@/domain/time';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

import { useNow } from './useNow';

/** Returns "Updated hh:mm" for the time of stale data, or undefined without one. */
export function useUpdatedNote(staleAt: Instant | undefined): string | undefined {
  const now = useNow();
  const language = useLanguage();
  const messages = useMessages(commonMessages);
  return staleAt === undefined ? undefined : messages.updatedAt(formatTime(staleAt, now, language));
}
