import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { StaleContent } from '@/components/ui/StaleContent';
import { SummaryLine } from '@/components/ui/SummaryLine';
import { Text } from '@/components/ui/Text';
import type { Area, AreaKey } from '@/domain/area';
import { useNow } from '@/hooks/useNow';
import { useWarningCheck } from '@/hooks/warnings';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { warningMessages } from '@/i18n/messages/warnings';
import { formatAreaWarning } from '@/i18n/warningNames';

import { getLevelColor, WarningIcon } from './WarningIcon';

const ICON_SIZE = 20;
const NO_BREAK_SPACE = '\u00a0';

/** One line for each warning of `area`. It is empty only before the first result and when a current check found none. */
export function WarningLines({ area, areaKey }: { area: Area; areaKey: AreaKey }): ReactElement | null {
  const { warnings, fetchedAt, error, isFetching, isFirstLoad, isStale, isCurrent } = useWarningCheck(area);
  const language = useLanguage();
  const messages = useMessages(warningMessages);
  const now = useNow();
  const checkTime = fetchedAt === null ? null : formatTime(fetchedAt, now, language);

  function openDetail(): void {
    router.navigate({ pathname: '/warnings', params: { areaKey } });
  }

  if (warnings.length === 0) {
    if (isFirstLoad || isCurrent) return null;
    const failure = checkTime ? messages.notCheckedSince(checkTime) : messages.checkFailed;
    const text = isFetching && !error ? messages.checking : failure;
    return (
      <SummaryLine
        icon={<Icon name="help-outline" size={ICON_SIZE} color="secondaryText" />}
        label={text}
        onPress={openDetail}
      >
        <Text variant="secondary" color="secondaryText">
          {text}
        </Text>
      </SummaryLine>
    );
  }

  const timeNote = checkTime && !isCurrent ? messages.asOf(checkTime) : null;
  return (
    <StaleContent isStale={isStale}>
      {warnings.map((warning, index) => {
        const name = formatAreaWarning(warning, area, language);
        return (
          <SummaryLine
            key={index}
            icon={<WarningIcon level={warning.level} size={ICON_SIZE} />}
            label={timeNote ? `${name}, ${timeNote}` : name}
            onPress={openDetail}
          >
            <Text color={getLevelColor(warning.level)}>{name}</Text>
            {timeNote && (
              <Text
                variant="caption"
                color="secondaryText"
              >{` · ${timeNote.replaceAll(' ', NO_BREAK_SPACE)}`}</Text>
            )}
          </SummaryLine>
        );
      })}
    </StaleContent>
  );
}
