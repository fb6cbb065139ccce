import Star from 'lucide-react-native/icons/star';
import Icon from '../Icon';

interface PreferredStarProps {
  size: number;
}

export default function PreferredStar({ size }: PreferredStarProps) {
  return <Icon icon={Star} size={size} color="preferred" isFilled />;
}
