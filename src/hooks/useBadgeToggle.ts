import { useBadgePermission, useBadgeState } from '@/stores/badge';
import { updateSettings, useSettings } from '@/stores/settings';

import { useServices } from './runtime';

export interface BadgeToggle {
  isOn: boolean;
  /** Why the toggle is disabled, or null. */
  disabledReason: 'denied' | 'unsupportedLauncher' | null;
  /** Turning the badge on asks for the permission if it is not granted yet. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function useBadgeToggle(): BadgeToggle {
  const { badge } = useServices();
  const badgeEnabled = useSettings((settings) => settings.badgeEnabled);
  const permission = useBadgePermission((state) => state.permission);
  const isLauncherSupported = useBadgeState((state) => state.isLauncherSupported);

  function getDisabledReason(): BadgeToggle['disabledReason'] {
    if (permission === 'denied') return 'denied';
    return badgeEnabled && !isLauncherSupported ? 'unsupportedLauncher' : null;
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && permission !== 'granted') {
      useBadgePermission.setState({ permission: await badge.requestPermission() });
    }
    // The choice is kept after a refusal, so the badge appears once the system settings allow it.
    updateSettings({ badgeEnabled: isEnabled });
  }

  return {
    isOn: badgeEnabled && permission === 'granted' && isLauncherSupported,
    disabledReason: getDisabledReason(),
    setEnabled,
  };
}
