import { useEffect } from 'react';

import { ignoreError } from '@/domain/ignoreError';
import { useBadgePermission, useBadgeState } from '@/stores/badge';
import { useSettings } from '@/stores/settings';
import { getBadgeResource, updateBadge } from '@/tasks/updateBadge';

import { useIsAppActive } from './appState';
import { type Runtime, useRuntime } from './runtime';
import { useArea } from './useArea';

/** A failure is ignored: the Weather page reports a failed request, and the next update or launch tries again. */
function startBadgeUpdate(runtime: Runtime): void {
  updateBadge(runtime, 'foreground').catch(ignoreError);
}

/** Updates the badge whenever a screen receives its source's observation. Returns the function that unsubscribes. */
function subscribeToSourceObservation(runtime: Runtime): () => void {
  return runtime.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const [name, id] = event.query.queryKey;
    if (name === 'observation' && id === getBadgeResource()?.id) startBadgeUpdate(runtime);
  });
}

/** Keeps the badge and its background task in step with the settings while the app runs. Mount it once. */
export function useBadgeSync(): void {
  const runtime = useRuntime();
  const badgeEnabled = useSettings((settings) => settings.badgeEnabled);
  const negativeBadge = useSettings((settings) => settings.negativeBadge);
  const sourceArea = useArea(useSettings((settings) => settings.badgeSource));
  const isPermitted = useBadgePermission((state) => state.permission === 'granted');
  const isLauncherSupported = useBadgeState((state) => state.isLauncherSupported);
  const isTaskNeeded = badgeEnabled && isLauncherSupported;
  // Returning reads the permission again. Leaving is when the icon comes into view.
  const isAppActive = useIsAppActive();

  useEffect(
    () => startBadgeUpdate(runtime),
    [runtime, badgeEnabled, negativeBadge, sourceArea, isPermitted, isAppActive],
  );

  useEffect(() => subscribeToSourceObservation(runtime), [runtime]);

  useEffect(() => {
    const { backgroundTask } = runtime.services;
    (isTaskNeeded ? backgroundTask.registerTask() : backgroundTask.unregisterTask()).catch(ignoreError);
  }, [runtime, isTaskNeeded]);
}
