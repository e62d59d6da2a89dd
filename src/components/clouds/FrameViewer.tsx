import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ZoomView } from '@/components/ui/ZoomView';
import { findFramePixel } from '@/domain/frameProjection';
import type { LoadedFrame } from '@/hooks/frameLoading';
import { usePrimaryArea } from '@/hooks/usePrimaryArea';
import { formatAreaName } from '@/i18n/areaNames';
import { useLanguage, useMessages } from '@/i18n/language';
import { cloudMessages } from '@/i18n/messages/clouds';

import { AreaMarker } from './AreaMarker';
import { FrameImage, type FrameImageCallbacks } from './FrameImage';
import { useFittedScale } from './useFittedScale';

interface FrameViewerProps extends FrameImageCallbacks {
  frames: LoadedFrame[];
  currentFrame: LoadedFrame;
  onTap: () => void;
}

const MAX_ZOOM_SCALE = 5;

/** Shows `currentFrame` whole and as large as it fits, with the user's area marked. */
export function FrameViewer({
  frames,
  currentFrame,
  onTap,
  ...imageCallbacks
}: FrameViewerProps): ReactElement {
  const language = useLanguage();
  const messages = useMessages(cloudMessages);
  const area = usePrimaryArea()?.area;
  const zoomScale = useSharedValue(1);

  const { product, imageSize } = currentFrame;
  const { pointsPerPixel, onLayout } = useFittedScale(imageSize);
  const pixel = area && findFramePixel(area, product, imageSize);
  const markerLabel = area && pixel ? `, ${messages.markedArea(formatAreaName(area, language))}` : '';

  return (
    <View
      accessible
      role="img"
      aria-label={messages.imageNames[product] + markerLabel}
      onLayout={onLayout}
      style={styles.viewport}
    >
      <ZoomView
        contentWidth={imageSize.width * pointsPerPixel}
        contentHeight={imageSize.height * pointsPerPixel}
        maxScale={MAX_ZOOM_SCALE}
        scale={zoomScale}
        onTap={onTap}
      >
        {frames.map((frame) => (
          <FrameImage
            key={frame.imageUri}
            imageUri={frame.imageUri}
            cachedPath={frame.cachedPath}
            isCurrent={frame === currentFrame}
            {...imageCallbacks}
          />
        ))}
        {pixel && (
          <AreaMarker x={pixel.x * pointsPerPixel} y={pixel.y * pointsPerPixel} zoomScale={zoomScale} />
        )}
      </ZoomView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
