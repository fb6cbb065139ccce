module.exports = {
  // nativewind/babel also loads the Worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
