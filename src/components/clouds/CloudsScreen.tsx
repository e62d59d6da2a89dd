import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StaleContent } from '@/components/ui/StaleContent';
import { STATUS_ICON_SIZE, StatusMessage } from '@/components/ui/StatusMessage';
import { isLoopStale, isProductDark } from '@/domain/cloudFrames';
import { CLOUD_PRODUCTS } from '@/domain/settings';
import { useIsAppActive } from '@/hooks/appState';
import { useFailureCause } from '@/hooks/useFailureCause';
import { useFrameLoop } from '@/hooks/useFrameLoop';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/i18n/dates';
import { useLanguage, useMessages } from '@/i18n/language';
import { cloudMessages } from '@/i18n/messages/clouds';
import { commonMessages } from '@/i18n/messages/common';
import { updateSettings, useSettings } from '@/stores/settings';

import { LoopCaption } from './LoopCaption';
import { Player } from './Player';
import { PlayerPlaceholder } from './PlayerPlaceholder';
import { UnavailableNotice } from './UnavailableNotice';
import { useFullScreen } from './useFullScreen';

export function CloudsScreen(): ReactElement {
  const language = useLanguage();
  const messages = useMessages(cloudMessages);
  const common = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  const now = useNow();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const product = useSettings((settings) => settings.cloudProduct);
  const loop = useFrameLoop(product, isVisible);
  const failureCause = useFailureCause([loop.error]);

  const newestFrame = loop.frames.at(-1);
  const fullScreen = useFullScreen(newestFrame !== undefined && isFocused);
  const isStale = newestFrame !== undefined && isLoopStale(newestFrame, now);

  function getNote(): string | null {
    if (!newestFrame) return null;
    if (isStale) return common.updatedAt(formatTime(newestFrame.validAt, now, language));
    return isProductDark(product, now) ? messages.nightNote : null;
  }

  function renderContent(): ReactElement {
    if (!newestFrame && failureCause !== null && !loop.isLoading) {
      return (
        <StatusMessage
          icon={<Icon name="cloud-off" size={STATUS_ICON_SIZE} />}
          title={messages.unavailable}
          hint={failureCause === common.failureCauses.network ? messages.checkConnection : failureCause}
          action={{ label: common.retry, onPress: loop.retry }}
        />
      );
    }
    return (
      <>
        {newestFrame && failureCause !== null && (
          <UnavailableNotice cause={failureCause} isRetrying={loop.isLoading} onRetry={loop.retry} />
        )}
        {newestFrame ? (
          <StaleContent isStale={isStale}>
            <Player key={product} loop={loop} isVisible={isVisible} {...fullScreen} />
          </StaleContent>
        ) : (
          <PlayerPlaceholder product={product} />
        )}
        <LoopCaption product={product} note={getNote()} />
      </>
    );
  }

  return (
    <Screen>
      {!fullScreen.isFullScreen && (
        <>
          <Header
            title={common.tabs.clouds}
            left={null}
            right={
              newestFrame && (
                <IconButton
                  icon="fullscreen"
                  size={30}
                  label={messages.enterFullScreen}
                  onPress={fullScreen.toggleFullScreen}
                />
              )
            }
          />
          <SegmentedControl
            values={CLOUD_PRODUCTS}
            labels={messages.products}
            selectedValue={product}
            onSelect={(cloudProduct) => updateSettings({ cloudProduct })}
          />
        </>
      )}
      {renderContent()}
      {fullScreen.isFullScreen && (
        <View style={{ height: insets.bottom }}>
          <StatusBar hidden />
        </View>
      )}
    </Screen>
  );
}
