import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ImageSize } from '@/domain/imageSize';

interface FittedScale {
  pointsPerPixel: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** Returns the largest scale at which an image of `imageSize` fits whole in the view that receives `onLayout`. */
export function useFittedScale(imageSize: ImageSize): FittedScale {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  return {
    pointsPerPixel: Math.min(viewport.width / imageSize.width, viewport.height / imageSize.height),
    onLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout),
  };
}
