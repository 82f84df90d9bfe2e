import * as Haptics from 'expo-haptics';

export async function confirmWithHaptics() {
  try {
    await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  } catch {
    // The screen confirms too, so a phone that cannot vibrate misses nothing.
  }
}
