import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useHasEnteredForeground } from '@/hooks/appState';
import { useServices } from '@/hooks/runtime';
import { useStartup } from '@/hooks/useStartup';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

import { ErrorScreen } from './ui/ErrorScreen';

/** Keeps the splash screen until `children` can render with the stored state, or explains why they cannot. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { serviceKey } = useServices();
  const { status, retry } = useStartup();
  // A screen would request all of its data, and a background launch needs only the badge's observation.
  const isLoading = !useHasEnteredForeground() || status === 'loading';
  const messages = useMessages(commonMessages);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (serviceKey === null) return <ErrorScreen title={messages.missingKey} hint={messages.missingKeyHint} />;
  if (status === 'ready') return children;
  return (
    <ErrorScreen
      title={messages.readFailure}
      hint={messages.readFailureHint}
      action={{ label: messages.retry, onPress: retry }}
    />
  );
}
