import { NativeModules } from 'react-native';

test('playTick requests the effect that needs no VIBRATE permission', () => {
  NativeModules.RNHapticFeedback = { trigger: jest.fn() };
  const { haptics } = require('./haptics');

  haptics.playTick();

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'clockTick',
    { enableVibrateFallback: false, ignoreAndroidSystemSettings: false },
  );
});
