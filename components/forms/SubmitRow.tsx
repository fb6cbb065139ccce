import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { View } from 'react-native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import Button from '../Button';
import IconButton from '../IconButton';

export interface SubmitRowProps {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitDisabled?: boolean;
}

/** Adds keyboard controls while typing: iOS number pads have no return key. */
export default function SubmitRow({
  submitLabel,
  onSubmit,
  isSubmitDisabled,
}: SubmitRowProps) {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <View className="flex-row items-center">
      {isKeyboardVisible && (
        <View className="-ml-2 mr-2 flex-row">
          <IconButton
            icon={ChevronUp}
            label="Previous field"
            onPress={() => KeyboardController.setFocusTo('prev')}
          />
          <IconButton
            icon={ChevronDown}
            label="Next field"
            onPress={() => KeyboardController.setFocusTo('next')}
          />
          <IconButton
            icon={KeyboardOff}
            label="Hide keyboard"
            onPress={KeyboardController.dismiss}
          />
        </View>
      )}
      <Button
        label={submitLabel}
        onPress={onSubmit}
        isDisabled={isSubmitDisabled}
        className="flex-1"
      />
    </View>
  );
}
