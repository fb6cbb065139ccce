import Columns2 from 'lucide-react-native/icons/columns-2';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { clearSelection, useTrialListStore } from '../../stores/trialListStore';
import { ANIMATION_DURATION_MS } from '../../theme/motion';

export default function SelectionBar() {
  const navigation = useRootNavigation();
  const [trialIdA, trialIdB] = useTrialListStore(state => state.pickedIds);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        clearSelection();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  function openComparison(): void {
    navigation.navigate('Compare', {
      trialIdA: trialIdA!,
      trialIdB: trialIdB!,
    });
    clearSelection();
  }

  return (
    <Animated.View entering={FadeInDown.duration(ANIMATION_DURATION_MS)}>
      <ActionBar>
        <Button
          label="Compare"
          icon={Columns2}
          isDisabled={trialIdB === undefined}
          onPress={openComparison}
        />
      </ActionBar>
    </Animated.View>
  );
}
