import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DivisionBrowser } from '@/components/areas/DivisionBrowser';
import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { findBrowseLevel } from '@/domain/search/browseLevel';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { commonMessages } from '@/i18n/messages/common';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

/** Each level is a screen of the stack, so the back button and the back gesture go up one level. */
export default function BrowseScreen(): ReactElement {
  const { code } = useLocalSearchParams();
  const common = useMessages(commonMessages);
  const messages = useMessages(areaMessages);
  const level = findBrowseLevel(String(code));

  if (level) return <DivisionBrowser {...level} />;
  return (
    <ErrorScreen
      title={common.notFound}
      action={{ label: messages.browse, onPress: () => router.dismissTo('/search') }}
    />
  );
}
