import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useAppLifecycle } from '@/hooks/appState';
import { useBadgeSync } from '@/hooks/useBadgeSync';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { retryFailedWrites, useFailedWrites } from '@/stores/persistedStore';
import { showToast } from '@/stores/toast';
import { useTheme } from '@/theme/theme';

import { ToastHost } from './ui/ToastHost';

function useWriteFailureToast(): void {
  const failedWrites = useFailedWrites();
  const messages = useMessages(commonMessages);
  useEffect(() => {
    if (Object.keys(failedWrites).length === 0) return;
    showToast({
      message: messages.writeFailure,
      action: { label: messages.retry, onPress: retryFailedWrites },
    });
  }, [failedWrites, messages]);
}

/** The app's navigator and its app-wide effects. It mounts once the stored state has been read. */
export function RootStack(): ReactElement {
  const { colors } = useTheme();
  useAppLifecycle();
  useBadgeSync();
  useWriteFailureToast();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="share"
          options={{
            presentation: 'transparentModal',
            animation: 'fade',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
      </Stack>
      <ToastHost />
    </>
  );
}
