import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CURRENT_LOCATION } from '@/domain/area';
import { useArea } from '@/hooks/useArea';
import { formatAreaName } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { commonMessages } from '@/i18n/messages/common';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { BadgeRadio } from './BadgeRadio';
import { ManagedRow } from './ManagedRow';
import { TemperatureRow } from './TemperatureRow';

/** The current location can be the badge source, but it cannot be moved or deleted. */
export function CurrentLocationRow(): ReactElement {
  const language = useLanguage();
  const messages = useMessages(areaMessages);
  const name = useMessages(commonMessages).currentLocation;
  const area = useArea(CURRENT_LOCATION);
  const controls = (
    <>
      <BadgeRadio areaKey={CURRENT_LOCATION} name={name} />
      <View style={styles.icon}>
        <Icon name="near-me" size={18} color="inactiveIcon" />
      </View>
    </>
  );

  return area ? (
    <TemperatureRow
      area={area}
      areaKey={CURRENT_LOCATION}
      name={name}
      detail={formatAreaName(area, language)}
    >
      {controls}
    </TemperatureRow>
  ) : (
    <ManagedRow areaKey={CURRENT_LOCATION} name={name} detail={messages.locationUnknown}>
      {controls}
    </ManagedRow>
  );
}

const styles = StyleSheet.create({
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
