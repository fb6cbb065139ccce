import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from './Icon';
import { TONES, type Tone } from './tones';

const SIZES = {
  regular: { classes: 'h-10 w-10 rounded-input', iconSize: 20 },
  large: { classes: 'h-24 w-24 rounded-full', iconSize: 40 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export default function IconTile({
  icon,
  tone = 'neutral',
  size = 'regular',
}: IconTileProps) {
  const { classes, iconSize } = SIZES[size];
  return (
    <View
      className={clsx(
        'items-center justify-center',
        classes,
        TONES[tone].background,
      )}
    >
      <Icon icon={icon} size={iconSize} color={TONES[tone].color} />
    </View>
  );
}
