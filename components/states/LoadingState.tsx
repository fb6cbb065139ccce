import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { usePalette } from '../../theme/usePalette';

/** Most reads finish sooner, so the spinner does not flicker on every screen. */
const SPINNER_DELAY_MS = 250;

export default function LoadingState() {
  const { primary } = usePalette();
  return (
    <View className="flex-1 items-center justify-center">
      <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)}>
        <ActivityIndicator aria-label="Loading" size="large" color={primary} />
      </Animated.View>
    </View>
  );
}
