import { NativeModules } from 'react-native';

test('hide fades the native splash out', async () => {
  NativeModules.RNBootSplash = { hide: jest.fn().mockResolvedValue(true) };
  const { splash } = require('./splash');

  await splash.hide();

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
});
