import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { type Division, getDistrictAreas, getDistricts } from '@/domain/catalogue';
import type { BrowseLevel } from '@/domain/search/browseLevel';
import { getAreaNames } from '@/i18n/areaNames';
import { useLanguage } from '@/i18n/language';

import { AreaResultRow } from './AreaResultRow';
import { DivisionList, getDivisionName } from './DivisionList';
import { PickerList } from './PickerList';

/** Precomposed Hangul sorts in dictionary order by code point, and so do the capitalised romanised names. */
function sortByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  return [...items].sort((a, b) => (getName(a) < getName(b) ? -1 : 1));
}

/** One level of browsing: the districts of a province, or the neighbourhoods of a district. */
export function DivisionBrowser({ province, district }: BrowseLevel): ReactElement {
  const language = useLanguage();
  const getName = (division: Division): string => getDivisionName(division, language);
  // The city of 창원시 마산합포구 joins the province in the overline, so that the title fits.
  const path = [getName(province), ...(district?.name ? getName(district).split(' ') : [])];

  return (
    <Screen>
      <Header overline={path.slice(0, -1).join(' › ')} title={path.at(-1) ?? ''} />
      {district ? (
        <PickerList
          data={sortByName(
            getDistrictAreas(district.code),
            (area) => getAreaNames(area, language).neighbourhood,
          )}
          renderItem={({ item }) => <AreaResultRow area={item} />}
        />
      ) : (
        <DivisionList divisions={sortByName(getDistricts(province.code), getName)} />
      )}
    </Screen>
  );
}
