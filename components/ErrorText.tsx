import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

interface ErrorTextProps {
  message: string;
}

export default function ErrorText({ message }: ErrorTextProps) {
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon icon={CircleAlert} size={15} color="danger" className="pt-0.5" />
      <AppText variant="caption" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
