import { addDays, formatKst, getKstDate, getKstHour, type Instant, parseKstDate } from '@/domain/time';

import { defineMessages, type Language } from './language';

const dateMessages = defineMessages({
  en: {
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    fullWeekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    yesterday: 'Yesterday',
    today: 'Today',
    tomorrow: 'Tomorrow',
    datePattern: 'D MMM',
    shortDatePattern: 'D MMM',
  },
  ko: {
    weekdays: ['일', '월', '화', '수', '목', '금', '토'],
    fullWeekdays: ['일요일', '월요일', '화요일', '수요일', '목요일', '금요일', '토요일'],
    yesterday: '어제',
    today: '오늘',
    tomorrow: '내일',
    datePattern: 'M월 D일',
    shortDatePattern: 'M.D',
  },
});

function getWeekdayIndex(date: string): number {
  return new Date(`${date}T00:00:00Z`).getUTCDay();
}

/** `Thu`, `목`. */
export function formatWeekday(date: string, language: Language): string {
  return dateMessages[language].weekdays[getWeekdayIndex(date)]!;
}

/** `Thursday`, `목요일`. */
export function formatFullWeekday(date: string, language: Language): string {
  return dateMessages[language].fullWeekdays[getWeekdayIndex(date)]!;
}

/** `13 Oct`, `10월 13일`. */
export function formatDate(date: string, language: Language): string {
  return formatKst(parseKstDate(date), dateMessages[language].datePattern);
}

/** `13 Oct`, `10.13`. */
export function formatShortDate(date: string, language: Language): string {
  return formatKst(parseKstDate(date), dateMessages[language].shortDatePattern);
}

/** `Tuesday 13 Oct`, `10월 13일 화요일`. */
export function formatFullDate(date: string, language: Language): string {
  const parts = [formatFullWeekday(date, language), formatDate(date, language)];
  return (language === 'ko' ? parts.reverse() : parts).join(' ');
}

export function formatToday(language: Language): string {
  return dateMessages[language].today;
}

/** Returns the word for yesterday, today or tomorrow, or null for any other `date`. */
export function formatRelativeDay(date: string, now: Instant, language: Language): string | null {
  const messages = dateMessages[language];
  const today = getKstDate(now);
  if (date === today) return messages.today;
  if (date === addDays(today, 1)) return messages.tomorrow;
  return date === addDays(today, -1) ? messages.yesterday : null;
}

/** `15:00`, `15시`. */
export function formatHour(instant: Instant, language: Language): string {
  return language === 'ko' ? `${getKstHour(instant)}시` : formatKst(instant, 'HH:00');
}

/** `14:00` for an instant of today. Another day is named first: `yesterday 23:00`, `13 Oct 23:00`. */
export function formatTime(instant: Instant, now: Instant, language: Language): string {
  const time = formatKst(instant, 'HH:mm');
  const date = getKstDate(instant);
  if (date === getKstDate(now)) return time;
  return `${formatRelativeDay(date, now, language)?.toLowerCase() ?? formatDate(date, language)} ${time}`;
}
