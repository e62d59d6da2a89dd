import type { Settings } from '@/domain/settings';

export const SEOGYO_DONG = '1144012000';
export const SOGONG_DONG = '1114011100';
export const U_DONG = '2635010500';
export const AEWOL_EUP = '5011025300';
/** 충청북도 청주시 상당구 북문로1가, for layouts with long names. */
export const BUNGMUNNO_1_GA = '4311110200';

export interface UserData {
  areaCodes?: string[];
  settings?: Partial<Settings>;
}

/** Returns the storage entries of a user who has saved `areaCodes` and changed `settings`. */
export function createUserDataEntries({ areaCodes, settings }: UserData): [string, string][] {
  const savedAreas = areaCodes?.map((areaCode, order) => ({
    id: areaCode,
    areaCode,
    order,
    addedAt: '2027-01-01T00:00:00.000Z',
  }));
  return Object.entries({ 'user.savedAreas': savedAreas && { savedAreas }, 'user.settings': settings })
    .filter(([, state]) => state !== undefined)
    .map(([key, state]) => [key, JSON.stringify({ version: 1, state })]);
}
