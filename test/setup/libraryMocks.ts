jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The Android picker's focus() requires the commands of its view manager.
const { UIManager } = require('react-native');
const getPresetConfig = UIManager.getViewManagerConfig.getMockImplementation();
UIManager.getViewManagerConfig.mockImplementation((name: string) =>
  name.endsWith('Picker') ? { Commands: {} } : getPresetConfig(name),
);
