import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { shadows } from '../theme/shadows';
import Icon from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isFilled?: boolean;
  isRaised?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isRaised = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={isRaised ? shadows.card : undefined}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        isRaised && 'bg-surface',
      )}
    >
      <Icon icon={icon} size={22} color={color} isFilled={isFilled} />
    </Pressable>
  );
}
