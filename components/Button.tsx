import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import AppText, { type TextColor } from './AppText';
import Icon from './Icon';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'on-primary' },
  secondary: {
    classes: 'border border-border bg-surface',
    color: 'foreground',
  },
  danger: { classes: 'bg-danger', color: 'background' },
  dangerText: { classes: '', color: 'danger' },
  disabled: { classes: 'bg-surface-muted', color: 'foreground-muted' },
} satisfies Record<string, { classes: string; color: TextColor }>;

export type ButtonVariant = Exclude<keyof typeof VARIANTS, 'disabled'>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  className,
  style,
}: ButtonProps) {
  const { classes, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
      className={clsx(
        'min-h-button max-w-full flex-row items-center justify-center gap-2 rounded-full px-3 py-2 active:opacity-70',
        classes,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <AppText variant="button" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
