import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { GUIDANCE_TEXT } from '../../components/guidance';
import Icon from '../../components/Icon';

export default function GuidanceNote() {
  return (
    <View className="flex-row gap-2">
      <Icon icon={Info} size={16} color="foreground-muted" className="pt-px" />
      <AppText variant="caption" color="foreground-muted" className="flex-1">
        {GUIDANCE_TEXT}
      </AppText>
    </View>
  );
}
