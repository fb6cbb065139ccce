import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export default function ScreenHeader({ title, children }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <View className="flex-1 flex-row flex-wrap items-center">
        {title !== undefined && (
          <AppText role="heading" variant="heading" className="max-w-full">
            {title}
          </AppText>
        )}
        <View className="ml-auto flex-row">{children}</View>
      </View>
    </View>
  );
}
