import { defineMessages } from '../language';

export const shareMessages = defineMessages({
  en: {
    title: 'Share the weather',
    textLabel: 'Text to share',
    post: 'Post',
    characterCount: (count: number, limit: number) => `${count} of ${limit} characters`,
    overflow: (count: number): string =>
      count === 1 ? 'The last character will be left out.' : `The last ${count} characters will be left out.`,
    failure: 'Could not open sharing. Try again.',
    unknownArea: 'There is no weather to share for this area.',
    now: (details: string) => `now ${details}`,
    asOf: (time: string, details: string) => `as of ${time}, ${details}`,
    rainChance: (percent: number) => `rain chance ${percent}%`,
    weather: 'weather',
  },
  ko: {
    title: '날씨 공유',
    textLabel: '공유할 내용',
    post: '게시하기',
    characterCount: (count, limit) => `${limit}자 중 ${count}자`,
    overflow: (count) => `마지막 ${count}자는 빼고 게시해요.`,
    failure: '공유 창을 열지 못했어요. 다시 시도해 주세요.',
    unknownArea: '이 지역은 공유할 날씨가 없어요.',
    now: (details) => `지금 ${details}`,
    asOf: (time, details) => `${time} 기준 ${details}`,
    rainChance: (percent) => `강수확률 ${percent}%`,
    weather: '날씨',
  },
});
