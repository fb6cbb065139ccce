import type { ReactNode } from 'react';
import { View } from 'react-native';
import BottomInset from './BottomInset';

interface ActionBarProps {
  children: ReactNode;
}

/** Holds a screen's primary action above the home bar. */
export default function ActionBar({ children }: ActionBarProps) {
  return (
    <View className="border-t border-border bg-background">
      <View className="gap-2.5 px-5 py-3">{children}</View>
      <BottomInset />
    </View>
  );
}
