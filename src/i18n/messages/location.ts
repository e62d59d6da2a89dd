import { defineMessages } from '../language';

export const locationMessages = defineMessages({
  en: {
    requestPermission: 'Use my current location',
    denied: 'Location access is off.',
    locating: 'Finding your location',
    outside: 'Outside service area',
    outsideHint: 'Cheoma covers South Korea. Add an area to see its weather from anywhere.',
    servicesOff: 'Location services are off',
    servicesOffHint: 'Turn them on to see the weather where you are.',
    unavailable: 'Could not find your location',
    unavailableHint: 'Try again outdoors or with Wi-Fi on.',
    lastKnown: 'This is your last known area.',
  },
  ko: {
    requestPermission: '현재 위치 사용하기',
    denied: '위치 권한이 꺼져 있어요.',
    locating: '위치를 찾고 있어요',
    outside: '서비스 지역이 아니에요',
    outsideHint: '처마는 국내 날씨를 알려 드려요. 지역을 추가하면 어디서든 볼 수 있어요.',
    servicesOff: '위치 서비스가 꺼져 있어요',
    servicesOffHint: '위치 서비스를 켜면 지금 있는 곳의 날씨를 알려 드려요.',
    unavailable: '위치를 찾지 못했어요',
    unavailableHint: 'Wi-Fi를 켜거나 실외에서 다시 시도해 주세요.',
    lastKnown: '마지막으로 확인한 동네예요.',
  },
});
