import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FailureBanner } from '@/components/ui/FailureBanner';
import { Icon } from '@/components/ui/Icon';
import { SectionFailure } from '@/components/ui/SectionFailure';
import { StaleContent } from '@/components/ui/StaleContent';
import { STATUS_ICON_SIZE, StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useScrollProps } from '@/components/ui/useScrollProps';
import type { Area } from '@/domain/area';
import { findAreaPreliminaryWarnings } from '@/domain/warnings/areaWarnings';
import { useFailureCause } from '@/hooks/useFailureCause';
import { useNow } from '@/hooks/useNow';
import { useWarningCheck } from '@/hooks/warnings';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { warningMessages } from '@/i18n/messages/warnings';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { PreliminaryWarnings } from './PreliminaryWarnings';
import { WarningDetail } from './WarningDetail';
import { WarningFooter } from './WarningFooter';
import { WarningsPlaceholder } from './WarningsPlaceholder';

/** The body of the warnings screen in each of its states. */
export function WarningReport({ area }: { area: Area }): ReactElement {
  const { data, warnings, fetchedAt, error, isFetching, isStale, isCurrent, refetch } = useWarningCheck(area);
  const failureCause = useFailureCause([error]);
  const language = useLanguage();
  const messages = useMessages(warningMessages);
  const { retry } = useMessages(commonMessages);
  const now = useNow();
  const scrollProps = useScrollProps();
  const sectionStyle = [styles.section, { borderColor: useTheme().colors.divider }];

  function renderFailure(hint: string | undefined): ReactElement {
    if (isFetching) return <WarningsPlaceholder />;
    return (
      <StatusMessage
        icon={<Icon name="help-outline" size={STATUS_ICON_SIZE} />}
        title={messages.checkFailed}
        hint={hint}
        action={{ label: retry, onPress: refetch }}
      />
    );
  }

  if (!data || fetchedAt === null) return renderFailure(failureCause ?? undefined);

  const checkTime = formatTime(fetchedAt, now, language);
  const preliminaryWarnings = findAreaPreliminaryWarnings(data, area) ?? [];
  const footer = <WarningFooter status={data} checkedAt={fetchedAt} />;

  if (warnings.length === 0 && preliminaryWarnings.length === 0) {
    if (!isCurrent)
      return renderFailure([failureCause, messages.noneAtLastCheck(checkTime)].join(' ').trim());
    return (
      <StatusMessage
        icon={<Icon name="check-circle-outline" size={STATUS_ICON_SIZE} />}
        title={messages.none}
        hint={messages.noneHint}
      >
        {footer}
      </StatusMessage>
    );
  }

  return (
    <>
      <FailureBanner cause={failureCause} consequence={messages.showingSaved} />
      <ScrollView {...scrollProps}>
        {!isCurrent && (
          <View style={styles.notice}>
            <SectionFailure
              message={isFetching ? messages.checking : messages.mayHaveChanged(checkTime)}
              onRetry={refetch}
            />
          </View>
        )}
        <StaleContent isStale={isStale}>
          {isCurrent && warnings.length === 0 && (
            <View style={sectionStyle}>
              <Text role="heading" variant="row">
                {messages.none}
              </Text>
            </View>
          )}
          {warnings.map((warning, index) => (
            <View key={index} style={sectionStyle}>
              <WarningDetail warning={warning} area={area} />
            </View>
          ))}
          {preliminaryWarnings.length > 0 && (
            <View style={sectionStyle}>
              <PreliminaryWarnings warnings={preliminaryWarnings} area={area} />
            </View>
          )}
        </StaleContent>
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.sm },
  section: { paddingTop: spacing.lg, paddingBottom: spacing.margin, borderBottomWidth: 1 },
  footer: { marginTop: 'auto', paddingTop: spacing.margin },
});
