import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  leading?: ReactNode;
}

export default function Badge({
  label,
  tone = 'primary',
  leading,
}: BadgeProps) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-input px-2.5 py-1',
        TONES[tone].background,
      )}
    >
      {leading}
      <AppText variant="badge" color={TONES[tone].color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
