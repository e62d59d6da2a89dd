import { Image } from 'expo-image';
import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

export interface FrameImageCallbacks {
  onDecodeChange: (imageUri: string, isDecoded: boolean) => void;
  onDecodeError: (imageUri: string) => void;
}

interface FrameImageProps extends FrameImageCallbacks {
  imageUri: string;
  cachedPath: string;
  isCurrent: boolean;
}

/** One frame of the stack. Every frame stays mounted and decoded, so advancing changes only two opacities. */
export const FrameImage = memo(function FrameImage(props: FrameImageProps): ReactElement {
  const { imageUri, cachedPath, isCurrent, onDecodeChange, onDecodeError } = props;
  useEffect(() => () => onDecodeChange(imageUri, false), [imageUri, onDecodeChange]);
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.layer, !isCurrent && styles.hidden]}>
      <Image
        testID="frame-image"
        source={{ uri: cachedPath }}
        contentFit="contain"
        // The file is already local, and zooming needs every pixel.
        cachePolicy="none"
        allowDownscaling={false}
        onLoad={() => onDecodeChange(imageUri, true)}
        onError={() => onDecodeError(imageUri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
