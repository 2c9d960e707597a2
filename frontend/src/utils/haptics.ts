import * as Haptics from 'expo-haptics';

/** For a tag, a snap or a step of a scrub. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** For a completed save. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
