import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ScreenScrollViewProps {
  children: ReactNode;
}

export default function ScreenScrollView({ children }: ScreenScrollViewProps) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-3 px-5 pb-4 pt-1"
      // A dialog rendered inside would otherwise lose its first tap to this view.
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
