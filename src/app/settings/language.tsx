import type { ReactElement } from 'react';

import { ChoicePage } from '@/components/settings/ChoicePage';
import { LANGUAGE_SETTINGS } from '@/domain/settings';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function LanguageScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  const choices = LANGUAGE_SETTINGS.map((value) => ({ value, label: messages.languages[value] }));
  return <ChoicePage title={messages.language} settingName="language" choices={choices} />;
}
