import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTextStyle } from '@/components/ui/Text';
import { useMessages } from '@/i18n/language';
import { areaMessages } from '@/i18n/messages/areas';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

interface SearchFieldProps {
  ref: Ref<TextInput>;
  hasText: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

/** The field is uncontrolled: writing its text back would interrupt the composition of a Hangul syllable. */
export function SearchField({ ref, hasText, onChangeText, onClear }: SearchFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const messages = useMessages(areaMessages);
  // The Korean font also has Latin letters. A line height would shift the text of a single-line field on iOS.
  const { lineHeight: _lineHeight, ...textStyle } = useTextStyle('row', true);
  return (
    <View style={[styles.field, { borderBottomColor: colors.text }]}>
      <TextInput
        ref={ref}
        aria-label={messages.searchField}
        placeholder={messages.searchPlaceholder}
        onChangeText={onChangeText}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.text}
        selectionColor={colors.secondaryText}
        style={[styles.input, textStyle, { color: colors.text }]}
      />
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton icon="close" size={24} label={messages.clearSearch} onPress={onClear} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.margin,
    borderBottomWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { marginRight: -10 },
});
