import type { Condition } from '@/domain/condition';
import type { PrecipitationTiming, PrecipitationType } from '@/domain/forecast/precipitationTiming';
import { getKstDate, getKstHour, type Instant } from '@/domain/time';
import type { YesterdayComparison } from '@/domain/yesterday';

import { formatCondition } from './conditions';
import { defineMessages, type Language } from './language';
import { joinPhrases } from './phrases';

/** Each period of the day, by its last hour. */
const KOREAN_DAY_PERIODS = [
  [5, '새벽'],
  [8, '아침'],
  [11, '오전'],
  [12, '낮'],
  [17, '오후'],
  [20, '저녁'],
  [23, '밤'],
] as const;

const sentenceMessages = defineMessages({
  en: {
    subjects: { rain: 'Rain', snow: 'Snow', rainOrSnow: 'Rain or snow' } as Record<PrecipitationType, string>,
    midnight: 'midnight',
    hour: (hour: number, isTomorrow: boolean) =>
      `${String(hour).padStart(2, '0')}:00${isTomorrow ? ' tomorrow' : ''}`,
    starts: (subject: string, time: string) => `${subject} from ${time}`,
    stops: (subject: string, time: string) => `${subject} until about ${time}`,
    /** `nextSubject` is null when the same type starts again. */
    resumes: (subject: string, stopTime: string, nextSubject: string | null, startTime: string) =>
      `${subject} until about ${stopTime}, ${nextSubject ? `then ${nextSubject.toLowerCase()}` : 'and again'} from ${startTime}`,
    continues: (subject: string, hourCount: number) =>
      `${subject} for the next ${hourCount === 1 ? 'hour' : `${hourCount} hours`}`,
    equal: 'same as yesterday',
    similar: 'similar to yesterday',
    approximate: (degrees: string) => `about ${degrees}`,
    warmer: (degrees: string) => `${degrees} warmer than yesterday`,
    colder: (degrees: string) => `${degrees} colder than yesterday`,
  },
  ko: {
    subjects: { rain: '비가', snow: '눈이', rainOrSnow: '비나 눈이' },
    midnight: '자정',
    hour(hour, isTomorrow) {
      const period = KOREAN_DAY_PERIODS.find(([lastHour]) => hour <= lastHour)?.[1];
      return `${isTomorrow ? '내일 ' : ''}${period} ${hour > 12 ? hour - 12 : hour}시`;
    },
    starts: (subject, time) => `${time}부터 ${subject} 와요`,
    stops: (subject, time) => `${time}쯤 ${subject} 그쳐요`,
    resumes: (subject, stopTime, nextSubject, startTime) =>
      `${stopTime}쯤 ${subject} 그쳤다가 ${startTime}부터 ${nextSubject ?? '다시'} 와요`,
    continues: (subject, hourCount) => `앞으로 ${hourCount}시간 동안 ${subject} 와요`,
    equal: '어제와 같아요',
    similar: '어제와 비슷해요',
    approximate: (degrees) => `약 ${degrees}`,
    warmer: (degrees) => `어제보다 ${degrees} 높아요`,
    colder: (degrees) => `어제보다 ${degrees} 낮아요`,
  },
});

/** Says when rain or snow starts or stops. Every time in `timing` is within 24 hours of `now`. */
export function formatPrecipitationTiming(
  timing: PrecipitationTiming,
  now: Instant,
  language: Language,
): string {
  const messages = sentenceMessages[language];
  const subject = messages.subjects[timing.type];
  const formatSlotTime = (at: string): string =>
    getKstHour(at) === 0
      ? messages.midnight
      : messages.hour(getKstHour(at), getKstDate(at) !== getKstDate(now));

  if (timing.kind === 'continues') return messages.continues(subject, timing.hourCount);
  if (timing.kind === 'starts') return messages.starts(subject, formatSlotTime(timing.at));
  const { nextStart } = timing;
  if (!nextStart) return messages.stops(subject, formatSlotTime(timing.at));
  const nextSubject = nextStart.type === timing.type ? null : messages.subjects[nextStart.type];
  return messages.resumes(subject, formatSlotTime(timing.at), nextSubject, formatSlotTime(nextStart.at));
}

function formatComparison({ differenceC, isApproximate }: YesterdayComparison, language: Language): string {
  const messages = sentenceMessages[language];
  if (differenceC === 0) return isApproximate ? messages.similar : messages.equal;
  const exactDegrees = `${Math.abs(differenceC)}°`;
  const degrees = isApproximate ? messages.approximate(exactDegrees) : exactDegrees;
  return differenceC > 0 ? messages.warmer(degrees) : messages.colder(degrees);
}

/** `Clear, 2° warmer than yesterday`, without the parts that are unknown. */
export function formatHeadline(
  condition: Condition | null,
  comparison: YesterdayComparison | null,
  language: Language,
): string {
  const headline = joinPhrases([
    condition && formatCondition(condition, language),
    comparison && formatComparison(comparison, language),
  ]);
  return headline.charAt(0).toUpperCase() + headline.slice(1);
}
