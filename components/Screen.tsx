import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
}

/** The bottom inset is left to the content, which scrolls under the home bar. */
export default function Screen({ children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-content flex-1">{children}</View>
    </View>
  );
}
