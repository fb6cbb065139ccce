import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';

interface SettingsRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
  isDestructive?: boolean;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export default function SettingsRow({
  icon,
  title,
  description,
  isDestructive = false,
  children,
}: SettingsRowProps) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1 gap-y-2">
        <View className="shrink">
          <AppText
            variant="bodyStrong"
            color={isDestructive ? 'danger' : 'foreground'}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {description}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

interface SettingsButtonProps extends Omit<SettingsRowProps, 'children'> {
  onPress: () => void;
}

export function SettingsButton({ onPress, ...rowProps }: SettingsButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onPress()}
      className="active:opacity-50"
    >
      <SettingsRow {...rowProps} />
    </Pressable>
  );
}
