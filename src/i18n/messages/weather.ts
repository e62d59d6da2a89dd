import { defineMessages } from '../language';

export const weatherMessages = defineMessages({
  en: {
    addArea: 'Add an area',
    emptyState: 'Add an area to see its weather',
    settings: 'Settings',
  },
  ko: {
    addArea: '지역 추가',
    emptyState: '지역을 추가하면 날씨를 볼 수 있어요',
    settings: '설정',
  },
});
