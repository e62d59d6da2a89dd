import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAreaSearch } from '@/hooks/useAreaSearch';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';

import { AreaResultRow } from './AreaResultRow';
import { PickerList } from './PickerList';

const INITIAL_RESULT_COUNT = 10;
/** Smaller than other status icons, so that the message fits above the keyboard. */
const NO_MATCH_ICON_SIZE = 40;

export function SearchResults({ query, onBrowse }: { query: string; onBrowse: () => void }): ReactElement {
  const messages = useMessages(areaMessages);
  const { query: searchedQuery, status, areas } = useAreaSearch(query);
  useAnnouncement(areas.length > 0 ? messages.resultCount(areas.length) : messages.noMatch);

  if (status === 'noMatch') {
    return (
      <StatusMessage
        icon={<Icon name="search-off" size={NO_MATCH_ICON_SIZE} color="inactiveIcon" />}
        title={messages.noMatch}
        hint={messages.noMatchHint}
        action={{ label: messages.browse, onPress: onBrowse }}
      />
    );
  }
  return (
    // The key returns the list to its top, and limits a keystroke's render to the first rows.
    <PickerList
      key={searchedQuery}
      initialNumToRender={INITIAL_RESULT_COUNT}
      data={areas}
      renderItem={({ item }) => <AreaResultRow area={item} query={searchedQuery} />}
      ListHeaderComponent={status === 'similar' ? <SectionTitle title={messages.similarNames} /> : null}
    />
  );
}
