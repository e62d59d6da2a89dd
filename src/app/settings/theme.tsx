import type { ReactElement } from 'react';

import { ChoicePage } from '@/components/settings/ChoicePage';
import { THEME_SETTINGS } from '@/domain/settings';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function ThemeScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  const choices = THEME_SETTINGS.map((value) => ({ value, label: messages.themes[value] }));
  return <ChoicePage title={messages.theme} settingName="theme" choices={choices} />;
}
