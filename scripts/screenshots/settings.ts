import { settingsMessages } from '@/i18n/messages/settings';
import { shareMessages } from '@/i18n/messages/share';

import type { Shot } from './shot';
import { AEWOL_EUP, BUNGMUNNO_1_GA, SEOGYO_DONG, U_DONG } from '../../test/utils/userData';

const areaCodes = [SEOGYO_DONG, U_DONG, AEWOL_EUP, BUNGMUNNO_1_GA];
const sharePath = `/share?areaKey=${SEOGYO_DONG}`;

const scrollToEnd: Shot['prepare'] = ({ page, language }) =>
  page.getByText(settingsMessages[language].version).scrollIntoViewIfNeeded();

export const settingsShots: Shot[] = [
  { name: 'index', path: '/settings', areaCodes },
  { name: 'index-end', path: '/settings', prepare: scrollToEnd },
  {
    name: 'badge-on',
    path: '/settings',
    areaCodes,
    params: { notifications: 'granted' },
    settings: {
      badgeEnabled: true,
      badgeSource: BUNGMUNNO_1_GA,
      negativeBadge: 'absolute',
      tempFont: 'mono',
    },
  },
  {
    name: 'badge-no-location',
    path: '/settings',
    params: { notifications: 'granted', location: 'denied' },
    settings: { badgeEnabled: true, tempFont: 'thin' },
  },
  {
    name: 'badge-below-zero',
    path: '/settings',
    areaCodes,
    params: { notifications: 'granted', scenario: 'coldWave' },
    settings: { badgeEnabled: true, badgeSource: SEOGYO_DONG },
  },
  { name: 'badge-denied', path: '/settings', params: { notifications: 'denied' } },
  {
    name: 'badge-unsupported',
    path: '/settings',
    areaCodes,
    params: { notifications: 'granted', launcher: 'unsupported' },
    settings: { badgeEnabled: true, badgeSource: SEOGYO_DONG, tempFont: 'rounded' },
  },
  { name: 'choice-source', path: '/settings/badge-source', areaCodes, params: { location: 'granted' } },
  { name: 'choice-source-empty', path: '/settings/badge-source' },
  { name: 'choice-negative', path: '/settings/negative-badge' },
  { name: 'choice-theme', path: '/settings/theme' },
  { name: 'choice-language', path: '/settings/language' },
  { name: 'sources', path: '/settings/sources', areaCodes },
  { name: 'licences', path: '/settings/licences' },
  { name: 'share', path: sharePath, areaCodes },
  { name: 'share-offline', path: sharePath, areaCodes, params: { scenario: 'offline' } },
  {
    name: 'share-stale',
    path: sharePath,
    areaCodes,
    prepare: ({ relaunch }) => relaunch({ params: { scenario: 'offline', clock: '2026-10-13T21:10' } }),
  },
  {
    name: 'share-overflow',
    path: sharePath,
    areaCodes,
    prepare: ({ page, language }) =>
      page.getByLabel(shareMessages[language].textLabel).fill('날씨가 좋아요 Sunny '.repeat(21)),
  },
  { name: 'share-unknown-area', path: '/share' },
];
