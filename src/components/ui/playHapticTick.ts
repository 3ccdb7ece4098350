import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

/** Follows the system's touch feedback setting, and needs no vibration permission. */
export function playHapticTick(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
}
