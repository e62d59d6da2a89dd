import * as Haptics from 'expo-haptics';

/** A device without a vibration motor rejects, which needs no handling. */
function ignoreRejection(): void {}

export function playPressHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreRejection);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreRejection);
}
