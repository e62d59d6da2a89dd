import * as v from 'valibot';

import { CURRENT_LOCATION } from '@/domain/area';

import { createPersistedStore } from './persistedStore';
import { updateSettings, useSettings } from './settings';

export const MAX_SAVED_AREA_COUNT = 20;

const savedAreaSchema = v.object({
  id: v.string(),
  areaCode: v.string(),
  order: v.number(),
  addedAt: v.string(),
});

export type SavedArea = v.InferOutput<typeof savedAreaSchema>;

interface SavedAreasState {
  /** In the user's order. A code that has left the catalogue stays here until the user deletes it. */
  savedAreas: SavedArea[];
}

function createSavedArea(areaCode: string, order: number): SavedArea {
  return { id: areaCode, areaCode, order, addedAt: new Date().toISOString() };
}

/** Rebuilds the list from the area codes that are still legible in a corrupt entry. */
function recoverSavedAreas(text: string): SavedAreasState {
  return { savedAreas: [...new Set(text.match(/\b\d{10}\b/g))].map(createSavedArea) };
}

export const useSavedAreas = createPersistedStore<SavedAreasState>({
  key: 'user.savedAreas',
  schema: v.strictObject({ savedAreas: v.optional(v.array(savedAreaSchema), []) }),
  recoverState: recoverSavedAreas,
});

function setSavedAreas(savedAreas: SavedArea[]): void {
  useSavedAreas.setState({ savedAreas: savedAreas.map((savedArea, order) => ({ ...savedArea, order })) });
}

export type SaveResult = 'saved' | 'duplicate' | 'full';

/** Inserts `savedArea` at its `order`. */
function insertSavedArea(savedArea: SavedArea): SaveResult {
  const { savedAreas } = useSavedAreas.getState();
  if (savedAreas.some(({ areaCode }) => areaCode === savedArea.areaCode)) return 'duplicate';
  if (savedAreas.length >= MAX_SAVED_AREA_COUNT) return 'full';
  setSavedAreas([...savedAreas.slice(0, savedArea.order), savedArea, ...savedAreas.slice(savedArea.order)]);
  return 'saved';
}

export function saveArea(areaCode: string): SaveResult {
  return insertSavedArea(createSavedArea(areaCode, useSavedAreas.getState().savedAreas.length));
}

export function moveSavedArea(fromIndex: number, toIndex: number): void {
  const savedAreas = [...useSavedAreas.getState().savedAreas];
  savedAreas.splice(toIndex, 0, ...savedAreas.splice(fromIndex, 1));
  setSavedAreas(savedAreas);
}

/** Deletes `savedArea`, resets the badge source if it was that area, and returns the function that undoes both. */
export function deleteSavedArea(savedArea: SavedArea): () => SaveResult {
  const wasBadgeSource = useSettings.getState().badgeSource === savedArea.areaCode;
  setSavedAreas(useSavedAreas.getState().savedAreas.filter(({ id }) => id !== savedArea.id));
  if (wasBadgeSource) updateSettings({ badgeSource: CURRENT_LOCATION });

  return () => {
    const result = insertSavedArea(savedArea);
    const isBadgeSourceUnchanged = useSettings.getState().badgeSource === CURRENT_LOCATION;
    if (wasBadgeSource && isBadgeSourceUnchanged && result !== 'full')
      updateSettings({ badgeSource: savedArea.areaCode });
    return result;
  };
}
