import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ResourceName } from '@/hooks/resource';
import { useRuntime } from '@/hooks/runtime';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';
import { spacing } from '@/theme/tokens';

import { DetailRow } from './DetailRow';
import { Note } from './Note';
import { Section } from './Section';

const resourcesByAgency = {
  kma: ['observation', 'shortForecast', 'midLandForecast', 'warnings', 'frameList'],
  airKorea: ['airReadings', 'airStations', 'dustForecast'],
} as const satisfies Record<string, ResourceName[]>;

/** An agency's credit and licence, and when each of its data sets last arrived. */
export function AgencySection({ agency }: { agency: keyof typeof resourcesByAgency }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(settingsMessages);
  const { dataCache, queryClient } = useRuntime();
  const now = useNow();
  // The cache has no subscription. A request that ends changes this count, which renders the times again.
  useIsFetching(undefined, queryClient);

  function formatRefreshTime(resourceName: ResourceName): string {
    const savedAt = dataCache.getLastSaveTime(`${resourceName}/`);
    return savedAt === null ? messages.notRefreshed : formatTime(savedAt, now, language);
  }

  return (
    <Section title={messages.agencies[agency].name}>
      <Note>{messages.agencies[agency].terms}</Note>
      <View style={styles.times}>
        <Text variant="caption" color="secondaryText">
          {messages.lastRefresh}
        </Text>
        {resourcesByAgency[agency].map((resourceName) => (
          <DetailRow
            key={resourceName}
            name={messages.dataSets[resourceName]}
            value={formatRefreshTime(resourceName)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  times: { marginTop: spacing.md },
});
