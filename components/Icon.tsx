import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { usePalette } from '../theme/usePalette';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
  className?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export default function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
  className,
}: IconProps) {
  const hex = usePalette()[color];
  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={hex} fill={isFilled ? hex : 'none'} />
    </View>
  );
}
