import { type Settings, settingsSchema } from '@/domain/settings';

import { createPersistedStore } from './persistedStore';

export const useSettings = createPersistedStore<Settings>({ key: 'user.settings', schema: settingsSchema });

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
