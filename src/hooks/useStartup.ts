import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';

import { setLocationPermission } from '@/stores/currentLocation';
import { fontSources } from '@/theme/fonts';

import { type Runtime, useRuntime } from './runtime';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** The permission decides which page comes first, so it is read before the first render. */
async function loadStartupState({ loadStorage, services }: Runtime): Promise<StartupStatus> {
  try {
    const [permission] = await Promise.all([services.location.getPermissionStatus(), loadStorage()]);
    setLocationPermission(permission);
    return 'ready';
  } catch {
    return 'failed';
  }
}

/** Loads the fonts and the stored state in parallel. A font that fails to load leaves the system font. */
export function useStartup(): { status: StartupStatus; retry: () => void } {
  const runtime = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [status, setStatus] = useState<StartupStatus>('loading');
  const loadState = useCallback(() => void loadStartupState(runtime).then(setStatus), [runtime]);

  useEffect(loadState, [loadState]);

  return { status: areFontsLoaded || fontError ? status : 'loading', retry: loadState };
}
