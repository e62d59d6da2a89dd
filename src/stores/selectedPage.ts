import { create } from 'zustand';

import type { AreaKey } from '@/domain/area';

/** The Weather page to show. The pager shows its first page when `areaKey` is null or has no page. */
export const useSelectedPage = create<{ areaKey: AreaKey | null }>(() => ({ areaKey: null }));

export function selectPage(areaKey: AreaKey | null): void {
  useSelectedPage.setState({ areaKey });
}
