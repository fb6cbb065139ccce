import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../AppText';
import BottomInset from '../BottomInset';
import ScreenScrollView from '../ScreenScrollView';

interface MessageStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that lead out of the state. */
  children: ReactNode;
}

/** Fills the screen in place of content: empty, no match or failed. */
export default function MessageState({
  illustration,
  title,
  message,
  children,
}: MessageStateProps) {
  return (
    <ScreenScrollView>
      <View className="grow" />
      <View className="items-center gap-3 pt-2">
        {illustration}
        <AppText
          role="heading"
          variant="metric"
          className="mt-1 max-w-full text-center"
        >
          {title}
        </AppText>
        <AppText
          color="foreground-muted"
          className="w-full max-w-80 text-center"
        >
          {message}
        </AppText>
        <View className="mt-3 w-full max-w-72 gap-3">{children}</View>
      </View>
      <View className="grow" />
      {/* The minimum height lets the buttons scroll clear of a floating button. */}
      <View className="min-h-16 grow" />
      <BottomInset />
    </ScreenScrollView>
  );
}
