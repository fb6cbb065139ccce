import Unlink from 'lucide-react-native/icons/unlink';
import { View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';

export default function DeletedParentMarker() {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Unlink} size={14} color="foreground-muted" />
      <AppText variant="caption" color="foreground-muted" className="shrink">
        earlier trial deleted
      </AppText>
    </View>
  );
}
