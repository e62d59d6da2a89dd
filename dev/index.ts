import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { getLinkingURL, parse } from 'expo-linking';
import { Dimensions, Platform } from 'react-native';
import { travel } from 'timekeeper';

import { registerApp } from '@/registerApp';

import { createFakeServices } from './fakes/fakeServices';
import { buildMockBaseUrl } from './mockServer/mockUrl';
import { parsePosition, type PreviewParams } from './previewParams';

const launchUrl = getLinkingURL();
const params: PreviewParams = (launchUrl && parse(launchUrl).queryParams) || {};
const { scenario = 'default' } = params;

const clockOffsetMs = params.clock ? Date.parse(`${params.clock}+09:00`) - Date.now() : 0;
if (params.clock) travel(Date.now() + clockOffsetMs);

if (Platform.OS === 'web') {
  // A browser has no system text size, and breaks Korean lines inside words unless told otherwise.
  Dimensions.get('window').fontScale = Number(params.fontScale ?? 1);
  document.body.style.wordBreak = 'keep-all';
}

const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;

registerApp(
  createFakeServices(buildMockBaseUrl(`http://${host}`, { scenario, clockOffsetMs }), {
    location: { permission: params.location, position: parsePosition(params.position) },
    badge: { permission: params.notifications, isLauncherSupported: params.launcher !== 'unsupported' },
    isOnline: scenario !== 'offline',
  }),
);
