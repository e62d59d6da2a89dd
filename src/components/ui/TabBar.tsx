import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const tabs = [
  { routeName: 'index', icon: 'wb-sunny' },
  { routeName: 'clouds', icon: 'cloud' },
  { routeName: 'air', icon: 'air' },
] as const;

/** A screen hides the bar with the option `tabBarStyle: { display: 'none' }`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const messages = useMessages(commonMessages);
  const { tabBarStyle } = descriptors[state.routes[state.index]!.key]!.options;
  return (
    <Animated.View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.background, paddingBottom: insets.bottom || spacing.sm },
        tabBarStyle,
      ]}
    >
      {tabs.map(({ routeName, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            label={messages.tabs[routeName]}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size={28} color={isSelected ? 'text' : 'inactiveIcon'} />
            <Text variant="caption" color={isSelected ? 'text' : 'secondaryText'} maxScale={1.3}>
              {messages.tabs[routeName]}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: spacing.sm },
  tab: { flex: 1, alignItems: 'center' },
});
