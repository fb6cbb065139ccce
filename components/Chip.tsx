import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  /** Applies to the radio and checkbox roles. */
  isChecked?: boolean;
  /** Defaults to `isChecked`. */
  isEmphasized?: boolean;
  icon?: LucideIcon;
  accessibleName?: string;
}

export default function Chip({
  label,
  onPress,
  role = 'button',
  isChecked,
  isEmphasized = isChecked,
  icon,
  accessibleName,
}: ChipProps) {
  const color = isEmphasized ? 'background' : 'foreground-muted';
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-11 justify-center py-1 active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isEmphasized
            ? 'border-foreground bg-foreground'
            : 'border-border bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={15} color={color} />}
        <AppText variant="label" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
