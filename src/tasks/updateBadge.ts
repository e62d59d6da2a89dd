import { getBadgeCount } from '@/domain/badge';
import type { ObservationWithHistory } from '@/domain/yesterday';
import { createObservationResource } from '@/hooks/observation';
import { createResourceQuery, type Resource } from '@/hooks/resource';
import type { Runtime } from '@/hooks/runtime';
import type { BadgeService } from '@/services/badgeService';
import { useBadgePermission, useBadgeState } from '@/stores/badge';
import { resolveArea, useLastLocation } from '@/stores/lastLocation';
import { useSettings } from '@/stores/settings';

let lastStep = Promise.resolve();

/** Runs `step` after the earlier ones, so that overlapping updates cannot reach the icon out of order. */
function enqueueStep(step: () => Promise<void>): Promise<void> {
  lastStep = lastStep.then(step, step);
  return lastStep;
}

/** Returns the observation to show, or null while the badge is off, not permitted or without an area. */
export function getBadgeResource(): Resource<ObservationWithHistory> | null {
  const { badgeEnabled, badgeSource } = useSettings.getState();
  if (!badgeEnabled || useBadgePermission.getState().permission !== 'granted') return null;
  const area = resolveArea(badgeSource, useLastLocation.getState().lastLocation);
  return area && createObservationResource(area);
}

async function loadBadgeInputs({ loadStorage, services }: Runtime): Promise<void> {
  await loadStorage();
  useBadgePermission.setState({ permission: await services.badge.getPermissionStatus() });
  await useBadgeState.load();
}

/** Shows the stored reading if it belongs to the current source and is still valid, and otherwise clears the badge. */
async function applyReading(badge: BadgeService): Promise<void> {
  const { reading, isLauncherSupported } = useBadgeState.getState();
  const count =
    reading && reading.sourceId === getBadgeResource()?.id
      ? getBadgeCount(reading, useSettings.getState().negativeBadge, Date.now())
      : null;
  if (count === null) {
    await badge.clearBadge();
  } else {
    const isShown = await badge.setBadge(count);
    if (isShown !== isLauncherSupported) useBadgeState.setState({ isLauncherSupported: isShown });
  }
  await useBadgeState.flush();
}

/** Resolves after the cache write, because the system may end the process as soon as the task has finished. */
async function fetchInBackground<Data>(runtime: Runtime, resource: Resource<Data>): Promise<Data> {
  const { queryClient, dataCache } = runtime;
  const query = createResourceQuery(runtime, resource);
  // A screen's retry pauses until the app is in the foreground again, and fetchQuery would wait for it.
  await queryClient.cancelQueries({ queryKey: query.queryKey, fetchStatus: 'paused' });
  const data = await queryClient.fetchQuery({ ...query, retry: false });
  await dataCache.flush();
  return data;
}

/**
 * Brings the icon badge up to date. It requests the observation only when a new one is due.
 * A failed request rejects, after the badge has been kept or cleared according to its age.
 */
export async function updateBadge(runtime: Runtime, trigger: 'foreground' | 'background'): Promise<void> {
  const { badge } = runtime.services;
  // The reading is applied even when the storage is unreadable, so that an old number does not stay.
  await enqueueStep(() => loadBadgeInputs(runtime).finally(() => applyReading(badge)));

  const resource = getBadgeResource();
  // The foreground tries an unsupported launcher again, because the user may have replaced it.
  if (!resource || (trigger === 'background' && !useBadgeState.getState().isLauncherSupported)) return;
  const { tempC, observedAt } = await (trigger === 'background'
    ? fetchInBackground(runtime, resource)
    : runtime.queryClient.fetchQuery(createResourceQuery(runtime, resource)));

  await enqueueStep(async () => {
    if (resource.id !== getBadgeResource()?.id) return;
    const updatedAt = new Date().toISOString();
    useBadgeState.setState({
      reading: { sourceId: resource.id, lastBadgeTemp: tempC, observedAt, updatedAt },
    });
    await applyReading(badge);
  });
}

/** Must be called while the entry module is evaluated, because a headless launch mounts no view. */
export function defineBadgeTask(runtime: Runtime): void {
  runtime.services.backgroundTask.defineTask(() => updateBadge(runtime, 'background'));
}
