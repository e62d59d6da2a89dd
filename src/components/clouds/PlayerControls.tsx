import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { CloudFrame } from '@/domain/cloudFrames';
import { formatKst } from '@/domain/time';
import { isFrameLoaded, type LoadedFrame } from '@/hooks/frameLoading';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/i18n/dates';
import { formatFrameAge } from '@/i18n/frameAge';
import { useLanguage, useMessages } from '@/i18n/language';
import { cloudMessages } from '@/i18n/messages/clouds';
import { commonMessages } from '@/i18n/messages/common';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { FrameSlider } from './FrameSlider';
import { controlStyles } from './controlStyles';
import type { Playback } from './usePlayback';

interface PlayerControlsProps {
  /** Every frame of the loop, including the pending ones. */
  frames: CloudFrame[];
  playableFrames: LoadedFrame[];
  isLoading: boolean;
  playback: Playback;
  /** Adds the button that leaves full screen. */
  onExitFullScreen?: () => void;
}

/** Larger text would push the age out of its row, whose height must not change during playback. */
const MAX_LABEL_SCALE = 1.3;
/** On a narrower window, measured at the system text size, the frame number is omitted and the progress replaces the age. */
const MIN_COUNTER_WINDOW_WIDTH = 340;
/** The blank margin of an icon inside its button. */
const ICON_INSET = 14;

/** The current frame's time and age, the play button and the slider. */
export function PlayerControls(props: PlayerControlsProps): ReactElement {
  const { frames, playableFrames, isLoading, playback, onExitFullScreen } = props;
  const { currentFrame, isPlaying } = playback;
  const language = useLanguage();
  const messages = useMessages(cloudMessages);
  const { loading } = useMessages(commonMessages);
  const hasRoom = useWindowDimensions().width / useTheme().fontScale >= MIN_COUNTER_WINDOW_WIDTH;
  const now = useNow();

  const currentIndex = frames.indexOf(currentFrame);
  const loadedCount = frames.filter(isFrameLoaded).length;
  const age = formatFrameAge(currentFrame.validAt, now, language);
  const spokenTime = `${formatTime(currentFrame.validAt, now, language)}, ${age}`;
  const isStill = frames.length === 1;

  const loadingText = loadedCount < frames.length ? messages.progress(loadedCount, frames.length) : loading;
  const hasCounter = hasRoom && !onExitFullScreen && (isLoading || !isStill);

  return (
    <View style={controlStyles.controls}>
      <View style={controlStyles.row}>
        <View accessible aria-label={spokenTime} style={styles.timeRow}>
          <Text testID="frame-time" variant="figure" style={styles.digits}>
            {formatKst(currentFrame.validAt, 'HH:mm')}
          </Text>
          <Text
            variant="secondary"
            color="secondaryText"
            maxScale={MAX_LABEL_SCALE}
            numberOfLines={1}
            style={[styles.digits, styles.age]}
          >
            {isLoading && !hasCounter ? loadingText : age}
          </Text>
          {hasCounter && (
            <Text variant="caption" color="secondaryText" maxScale={1} style={styles.digits}>
              {isLoading ? loadingText : `${currentIndex + 1} / ${frames.length}`}
            </Text>
          )}
        </View>
        {onExitFullScreen && (
          <View style={styles.exitButton}>
            <IconButton
              icon="fullscreen-exit"
              size={30}
              label={messages.exitFullScreen}
              onPress={onExitFullScreen}
            />
          </View>
        )}
      </View>
      <View style={controlStyles.row}>
        {isStill ? (
          <Text variant="secondary" color="secondaryText" maxScale={MAX_LABEL_SCALE}>
            {messages.still}
          </Text>
        ) : (
          <>
            <View style={styles.playButton}>
              <IconButton
                icon={isPlaying ? 'pause' : 'play-arrow'}
                size={32}
                label={isPlaying ? messages.pause : messages.play}
                onPress={playback.togglePlayback}
              />
            </View>
            <FrameSlider
              label={messages.frameSlider}
              valueText={spokenTime}
              readyFlags={frames.map((frame) => isFrameLoaded(frame) && playableFrames.includes(frame))}
              currentIndex={currentIndex}
              onSeek={(index) => {
                const frame = frames[index];
                if (frame && isFrameLoaded(frame)) playback.seekFrame(frame);
              }}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeRow: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  digits: { fontVariant: ['tabular-nums'] },
  age: { flex: 1 },
  playButton: { marginLeft: -ICON_INSET, marginRight: spacing.sm },
  exitButton: { marginRight: -ICON_INSET },
});
