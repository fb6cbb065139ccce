import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import BottomInset from '../../../components/BottomInset';
import Button from '../../../components/Button';
import Overlay from '../../../components/dialogs/Overlay';
import TextButton from '../../../components/TextButton';
import { useDialog } from '../../../hooks/useDialog';
import { ANIMATION_DURATION_MS } from '../../../theme/motion';
import { fontFamilies } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import PickerRow, { type OptionPickerProps } from './PickerRow';

interface WheelSheetProps extends OptionPickerProps {
  onClose: () => void;
}

function WheelSheet({
  label,
  options,
  value,
  onChange,
  onClose,
}: WheelSheetProps) {
  const palette = usePalette();
  // The wheel reports only movement, so Done commits this state instead.
  const [visibleValue, setVisibleValue] = useState(value ?? options[0]!.value);

  function commitValue(): void {
    onChange(visibleValue);
    onClose();
  }

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        className="flex-1"
      />
      <Animated.View entering={FadeInDown.duration(ANIMATION_DURATION_MS)}>
        <View className="w-full max-w-content gap-3 self-center rounded-t-dialog bg-surface px-5 pt-6">
          <View className="flex-row items-center gap-3">
            <AppText role="heading" variant="heading" className="flex-1">
              {label}
            </AppText>
            <TextButton label="Cancel" onPress={onClose} />
          </View>
          <Picker
            testID={`${label} picker`}
            accessibilityLabel={label}
            selectedValue={visibleValue}
            onValueChange={setVisibleValue}
            itemStyle={{
              color: palette.foreground,
              fontFamily: fontFamilies.sans,
            }}
          >
            {options.map(option => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
          <Button label="Done" onPress={commitValue} />
          <BottomInset />
        </View>
      </Animated.View>
    </>
  );
}

/** iOS: the row opens a sheet with the picker wheel. */
export default function SheetPicker(props: OptionPickerProps) {
  const sheet = useDialog();
  return (
    <>
      <PickerRow {...props} onOpen={sheet.open} />
      <Overlay isVisible={sheet.isVisible} onDismiss={sheet.close}>
        <WheelSheet {...props} onClose={sheet.close} />
      </Overlay>
    </>
  );
}
