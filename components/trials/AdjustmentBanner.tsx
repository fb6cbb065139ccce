import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';

interface AdjustmentBannerProps {
  title: string;
  text: string;
}

export default function AdjustmentBanner({
  title,
  text,
}: AdjustmentBannerProps) {
  return (
    <View
      accessible
      className="flex-row gap-2.5 rounded-card bg-primary-muted p-4"
    >
      <Icon icon={Lightbulb} color="primary" />
      <View className="flex-1 gap-0.5">
        <AppText variant="overline" color="foreground-muted">
          {title}
        </AppText>
        <AppText>{text}</AppText>
      </View>
    </View>
  );
}
