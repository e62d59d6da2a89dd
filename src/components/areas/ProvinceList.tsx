import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { CURRENT_LOCATION } from '@/domain/area';
import { getProvinces } from '@/domain/catalogue';
import { showWeatherPage } from '@/hooks/areaActions';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { spacing } from '@/theme/tokens';

import { DivisionList } from './DivisionList';
import { LocationHint } from './LocationHint';

/** What Area Search shows while its field is empty. */
export function ProvinceList(): ReactElement {
  const messages = useMessages(areaMessages);
  return (
    <DivisionList
      divisions={getProvinces()}
      header={
        <>
          <View style={styles.locationHint}>
            <LocationHint onGranted={() => showWeatherPage(CURRENT_LOCATION)} />
          </View>
          <SectionTitle title={messages.browse} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  locationHint: { alignItems: 'flex-start', marginBottom: spacing.md },
});
