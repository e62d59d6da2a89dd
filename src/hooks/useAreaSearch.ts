import { useEffect, useMemo, useState } from 'react';

import type { Area } from '@/domain/area';
import { searchAreas } from '@/domain/search/searchAreas';
import { searchSimilarAreas } from '@/domain/search/similarAreas';

export interface AreaSearch {
  /** The query that produced `areas`. */
  query: string;
  /** `pending`: no search has finished yet. */
  status: 'pending' | 'matched' | 'similar' | 'noMatch';
  areas: Area[];
}

const FALLBACK_DEBOUNCE_MS = 300;

/**
 * Searches for `query` during the render. When nothing matches, it searches for similar names after a pause,
 * and returns the previous search until then.
 */
export function useAreaSearch(query: string): AreaSearch {
  const matches = useMemo(() => searchAreas(query), [query]);
  const [search, setSearch] = useState<AreaSearch>({ query: '', status: 'pending', areas: [] });
  if (matches.length > 0 && search.query !== query) setSearch({ query, status: 'matched', areas: matches });

  useEffect(() => {
    if (matches.length > 0) return;
    const timer = setTimeout(() => {
      const areas = searchSimilarAreas(query);
      setSearch({ query, status: areas.length > 0 ? 'similar' : 'noMatch', areas });
    }, FALLBACK_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [matches, query]);

  return search;
}
