import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

import { ErrorScreen } from './ErrorScreen';

/** Every route exports this, so that a render error replaces only that screen. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <ErrorScreen
      title={messages.screenError}
      hint={messages.screenErrorHint}
      action={{ label: messages.retry, onPress: retry }}
    />
  );
}
