import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text, useTextStyle } from '@/components/ui/Text';
import { navigateBack } from '@/components/ui/navigateBack';
import type { Area } from '@/domain/area';
import { countCharacters, MAX_SHARE_LENGTH } from '@/domain/shareText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePostText } from '@/hooks/usePostText';
import { useShareText } from '@/hooks/useShareText';
import { useLanguage, useMessages } from '@/i18n/language';
import { shareMessages } from '@/i18n/messages/share';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

const MAX_TEXT_SCALE = 1.4;
const VISIBLE_LINE_COUNT = 4;

/** The editable text, its counter and the Post button. The text follows the weather until the user starts editing. */
export function ShareForm({ area }: { area: Area }): ReactElement {
  const suggestedText = useShareText(area);
  const messages = useMessages(shareMessages);
  const { colors, colorScheme } = useTheme();
  const textStyle = useTextStyle('title', useLanguage() === 'ko', MAX_TEXT_SCALE);
  const [draft, setDraft] = useState<{ initialText: string; text: string } | null>(null);
  const post = usePostText();

  const { initialText, text } = draft ?? { initialText: suggestedText, text: suggestedText };
  const characterCount = countCharacters(text);
  const overflowCount = characterCount - MAX_SHARE_LENGTH;
  const overflowNotice = overflowCount > 0 ? messages.overflow(overflowCount) : null;
  const notice = post.isError ? messages.failure : overflowNotice;
  useAnnouncement(notice);

  function changeText(newText: string): void {
    setDraft({ initialText, text: newText });
    post.reset();
  }

  return (
    <>
      {/* Uncontrolled and without maxLength: writing a value back or cutting it would break Hangul composition. */}
      <TextInput
        key={initialText}
        defaultValue={initialText}
        onFocus={() => setDraft({ initialText, text })}
        onChangeText={changeText}
        aria-label={messages.textLabel}
        placeholder={messages.textLabel}
        placeholderTextColor={colors.secondaryText}
        multiline
        allowFontScaling={false}
        keyboardAppearance={colorScheme}
        cursorColor={colors.text}
        lineBreakStrategyIOS="hangul-word"
        style={[
          textStyle,
          styles.input,
          { color: colors.text, height: VISIBLE_LINE_COUNT * textStyle.lineHeight! },
        ]}
      />
      <View style={[styles.rule, { backgroundColor: colors.text }]} />
      {notice !== null && (
        <Text role="alert" variant="secondary" maxScale={MAX_TEXT_SCALE} style={styles.notice}>
          {notice}
        </Text>
      )}
      <View style={styles.footer}>
        <Text
          aria-label={messages.characterCount(characterCount, MAX_SHARE_LENGTH)}
          variant="secondary"
          color={overflowCount > 0 ? 'text' : 'secondaryText'}
          maxScale={MAX_TEXT_SCALE}
        >
          {`${characterCount} / ${MAX_SHARE_LENGTH}`}
        </Text>
        <Button
          label={messages.post}
          disabled={text.trim() === '' || post.isPending}
          onPress={() => post.mutate(text, { onSuccess: (isPosted) => isPosted && navigateBack() })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    padding: 0,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  rule: { height: 1, marginTop: spacing.sm },
  notice: { marginTop: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.lg,
  },
});
