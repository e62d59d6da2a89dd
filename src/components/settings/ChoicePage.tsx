import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionLabel } from '@/components/ui/OptionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { navigateBack } from '@/components/ui/navigateBack';
import type { Settings } from '@/domain/settings';
import { preventSuffixBreaks } from '@/i18n/areaNames';
import { joinPhrases } from '@/i18n/phrases';
import { updateSettings, useSettings } from '@/stores/settings';
import { spacing } from '@/theme/tokens';

import { SettingsPage } from './SettingsPage';

interface Choice<Value> {
  value: Value;
  label: string;
  /** The small line under `label`. */
  detail?: string;
}

interface ChoicePageProps<Name extends keyof Settings> {
  title: string;
  settingName: Name;
  choices: Choice<Settings[Name]>[];
}

/** The screen of one setting. A choice applies at once and returns to Settings. `children` go under the choices. */
export function ChoicePage<Name extends keyof Settings>(
  props: PropsWithChildren<ChoicePageProps<Name>>,
): ReactElement {
  const { title, settingName, choices, children } = props;
  const selectedValue = useSettings((settings) => settings[settingName]);

  function selectValue(value: Settings[Name]): void {
    updateSettings({ [settingName]: value });
    navigateBack();
  }

  return (
    <SettingsPage title={title}>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {choices.map(({ value, label, detail }) => (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={value === selectedValue}
            label={joinPhrases([label, detail])}
            onPress={() => selectValue(value)}
            style={styles.choice}
          >
            <OptionLabel variant="row" color="text" isSelected={value === selectedValue}>
              {label}
            </OptionLabel>
            {detail ? (
              <Text variant="secondary" color="secondaryText">
                {preventSuffixBreaks(detail)}
              </Text>
            ) : null}
          </Touchable>
        ))}
      </View>
      {children}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.lg },
  choice: { alignItems: 'flex-start', gap: spacing.xs },
});
