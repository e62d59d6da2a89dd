import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/hooks/runtime';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { locationMessages } from '@/i18n/messages/location';
import { refreshLocation, useCurrentLocation } from '@/stores/currentLocation';
import { spacing } from '@/theme/tokens';

/** Asks for the location permission, or links to the system settings once it is denied. Empty when granted. */
export function LocationHint({ onGranted }: { onGranted?: () => void }): ReactElement | null {
  const { location, openSystemSettings } = useServices();
  const permission = useCurrentLocation((state) => state.permission);
  const messages = useMessages(locationMessages);
  const common = useMessages(commonMessages);

  async function requestPermission(): Promise<void> {
    if ((await location.requestPermission()) === 'granted') onGranted?.();
    await refreshLocation(location);
  }

  if (permission === 'granted') return null;
  return (
    <View style={styles.hint}>
      {permission === 'denied' ? (
        <>
          <Text variant="secondary" color="secondaryText">
            {messages.denied}
          </Text>
          <TextButton label={common.openSystemSettings} onPress={openSystemSettings} />
        </>
      ) : (
        <TextButton label={messages.requestPermission} onPress={requestPermission} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs + 2,
  },
});
