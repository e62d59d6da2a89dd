import type { ReactElement } from 'react';

import { LocationHint } from '@/components/areas/LocationHint';
import { ChoicePage } from '@/components/settings/ChoicePage';
import { Note } from '@/components/settings/Note';
import { CURRENT_LOCATION } from '@/domain/area';
import { getAreaByCode } from '@/domain/catalogue';
import { useArea } from '@/hooks/useArea';
import { formatAreaName, formatParentNames, getAreaNames } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { settingsMessages } from '@/i18n/messages/settings';
import { useSavedAreas } from '@/stores/savedAreas';

export { ErrorBoundary } from '@/components/ui/ErrorBoundary';

export default function BadgeSourceScreen(): ReactElement {
  const language = useLanguage();
  const messages = useMessages(settingsMessages);
  const currentArea = useArea(CURRENT_LOCATION);
  const savedAreas = useSavedAreas((state) => state.savedAreas);

  const currentChoice = {
    value: CURRENT_LOCATION,
    label: useMessages(commonMessages).currentLocation,
    detail: currentArea ? formatAreaName(currentArea, language) : messages.unknownLocation,
  };
  const savedChoices = savedAreas
    .flatMap(({ areaCode }) => getAreaByCode(areaCode) ?? [])
    .map((area) => ({
      value: area.code,
      label: getAreaNames(area, language).neighbourhood,
      detail: formatParentNames(area, language),
    }));

  return (
    <ChoicePage
      title={messages.badgeSource}
      settingName="badgeSource"
      choices={[currentChoice, ...savedChoices]}
    >
      <Note>{messages.badgeSourceNote}</Note>
      <LocationHint />
    </ChoicePage>
  );
}
