module.exports = {
  // Read by `npx react-native-asset`, which links them into android/ and ios/.
  assets: ['./assets/fonts/'],
};
