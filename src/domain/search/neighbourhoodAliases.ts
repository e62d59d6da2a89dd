/**
 * Well-known administrative and former names that no rule derives from a legal name.
 * By district code, each name lists the legal neighbourhoods that it overlaps.
 */
export const neighbourhoodAliases: Record<string, Record<string, string>> = {
  11620: { 낙성대동: '봉천동' },
};
