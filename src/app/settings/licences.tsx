import type { ReactElement } from 'react';

import { DetailRow } from '@/components/settings/DetailRow';
import { Section } from '@/components/settings/Section';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { LICENCE_GROUPS, licences } from '@/components/settings/licences';
import { useMessages } from '@/i18n/language';
import { settingsMessages } from '@/i18n/messages/settings';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function LicencesScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  return (
    <SettingsPage title={messages.licences}>
      {LICENCE_GROUPS.map((group) => (
        <Section key={group} title={messages.licenceGroups[group]}>
          {Object.entries(licences[group]).map(([name, licence]) => (
            <DetailRow key={name} name={name} value={licence} />
          ))}
        </Section>
      ))}
    </SettingsPage>
  );
}
