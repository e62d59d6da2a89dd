import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionLabel } from '@/components/ui/OptionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WeatherIcon } from '@/components/ui/WeatherIcon';
import { TEMP_FONTS } from '@/domain/settings';
import { formatTemperature } from '@/domain/temperature';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';
import { updateSettings, useSettings } from '@/stores/settings';
import { temperatureFontFamilies } from '@/theme/fonts';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const SAMPLE_TEXT = formatTemperature(18);
const PREVIEW_ICON_SIZE = 44;
/** Above this text size, the four labels do not fit in one row. */
const MAX_SINGLE_ROW_SCALE = 1.15;

/** A sample of each temperature font, under a preview of the Weather page in the chosen one. */
export function FontPicker(): ReactElement {
  const messages = useMessages(settingsMessages);
  const selectedFont = useSettings((settings) => settings.tempFont);
  const hasTwoColumns = useTheme().fontScale > MAX_SINGLE_ROW_SCALE;
  return (
    <View>
      <Text variant="secondary" color="secondaryText">
        {messages.tempFont}
      </Text>
      <View aria-hidden style={styles.preview}>
        <WeatherIcon name="clearDay" size={PREVIEW_ICON_SIZE} />
        <Text
          testID="font-preview"
          variant="display"
          style={{ fontFamily: temperatureFontFamilies[selectedFont] }}
        >
          {SAMPLE_TEXT}
        </Text>
      </View>
      <View role="radiogroup" aria-label={messages.tempFont} style={styles.options}>
        {TEMP_FONTS.map((tempFont) => (
          <Touchable
            key={tempFont}
            role="radio"
            aria-checked={tempFont === selectedFont}
            label={messages.tempFonts[tempFont]}
            onPress={() => updateSettings({ tempFont })}
            style={[styles.option, hasTwoColumns && styles.halfWidth]}
          >
            <Text
              variant="row"
              color={tempFont === selectedFont ? 'text' : 'secondaryText'}
              style={{ fontFamily: temperatureFontFamilies[tempFont] }}
            >
              {SAMPLE_TEXT}
            </Text>
            <OptionLabel variant="caption" isSelected={tempFont === selectedFont}>
              {messages.tempFonts[tempFont]}
            </OptionLabel>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  option: { alignItems: 'center' },
  halfWidth: { width: '50%' },
});
