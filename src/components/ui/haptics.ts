import * as Haptics from 'expo-haptics';

import { ignoreError } from '@/domain/ignoreError';

// A device without a vibration motor rejects, which needs no handling.

export function playPressHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}
