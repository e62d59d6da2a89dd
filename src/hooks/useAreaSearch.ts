import { useEffect, useMemo, useState } from 'react';

import type { Area } from '@/domain/area';
import { searchAreas } from '@/domain/search/searchAreas';
import { searchSimilarAreas } from '@/domain/search/similarAreas';

export interface AreaSearch {
  /** `pending`: nothing matches, and the search for similar names waits for a pause in typing. */
  status: 'matched' | 'pending' | 'similar' | 'noMatch';
  areas: Area[];
}

const FALLBACK_DEBOUNCE_MS = 300;

/** Searches for `query` during the render. When nothing matches, it searches for similar names after a pause. */
export function useAreaSearch(query: string): AreaSearch {
  const matches = useMemo(() => searchAreas(query), [query]);
  const [fallback, setFallback] = useState<{ query: string; areas: Area[] } | null>(null);

  useEffect(() => {
    if (matches.length > 0) return;
    const timer = setTimeout(
      () => setFallback({ query, areas: searchSimilarAreas(query) }),
      FALLBACK_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [matches, query]);

  if (matches.length > 0) return { status: 'matched', areas: matches };
  if (fallback?.query !== query) return { status: 'pending', areas: matches };
  return { status: fallback.areas.length > 0 ? 'similar' : 'noMatch', areas: fallback.areas };
}
