import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootStack } from '@/components/RootStack';
import { StartupGate } from '@/components/StartupGate';
import { AppearanceProvider } from '@/components/ui/AppearanceProvider';
import { ErrorBoundary as ScreenErrorBoundary } from '@/components/ui/ErrorBoundary';

/** A screen opened by a link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppearanceProvider>
      <ScreenErrorBoundary {...props} />
    </AppearanceProvider>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        <StartupGate>
          <RootStack />
        </StartupGate>
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}
