import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/ui/TabBar';
import { useTheme } from '@/theme/theme';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
