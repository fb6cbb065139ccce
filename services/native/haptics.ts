import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../appServices';

export const haptics: Haptics = {
  // On Android, this type with these options uses View.performHapticFeedback,
  // which needs no VIBRATE permission.
  playTick: () =>
    trigger('clockTick', {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    }),
};
