import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { shadows } from '../../theme/shadows';

export default function NewTrialButton() {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute bottom-4 right-5"
      style={{ marginBottom: insets.bottom }}
    >
      <Button
        label="New trial"
        icon={Plus}
        onPress={() => navigation.navigate('NewTrial', {})}
        className="px-5"
        style={shadows.floating}
      />
    </View>
  );
}
