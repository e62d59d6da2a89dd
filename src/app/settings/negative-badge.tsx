import type { ReactElement } from 'react';

import { ChoicePage } from '@/components/settings/ChoicePage';
import { Note } from '@/components/settings/Note';
import { NEGATIVE_BADGE_MODES } from '@/domain/settings';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function NegativeBadgeScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  const choices = NEGATIVE_BADGE_MODES.map((value) => ({
    value,
    label: messages.negativeBadgeModes[value],
    detail: messages.negativeBadgeExamples[value],
  }));
  return (
    <ChoicePage title={messages.negativeBadge} settingName="negativeBadge" choices={choices}>
      <Note>{messages.negativeBadgeNote}</Note>
    </ChoicePage>
  );
}
