import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import Icon from './Icon';
import IconButton from './IconButton';
import TextBox from './TextBox';

const LABEL = 'Search food or appliance';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({ value, onChangeText }: SearchFieldProps) {
  return (
    <TextBox
      label={LABEL}
      placeholder={LABEL}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} size={18} color="foreground-muted" />}
      trailing={
        value !== '' && (
          <View className="-mr-3">
            <IconButton
              icon={X}
              label="Clear search"
              color="foreground-muted"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
