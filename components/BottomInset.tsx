import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A spacer as high as the home bar. */
export default function BottomInset() {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
