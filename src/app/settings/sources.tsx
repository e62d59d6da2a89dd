import type { ReactElement } from 'react';

import { AgencySection } from '@/components/settings/AgencySection';
import { Note } from '@/components/settings/Note';
import { Section } from '@/components/settings/Section';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function SourcesScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  return (
    <SettingsPage title={messages.sourcesTitle}>
      <AgencySection agency="kma" />
      <AgencySection agency="airKorea" />
      <Section title={messages.boundaries}>
        <Note>{messages.boundaryCredit}</Note>
      </Section>
      <Section title={messages.calendar}>
        <Note>{messages.calendarCredit}</Note>
      </Section>
    </SettingsPage>
  );
}
