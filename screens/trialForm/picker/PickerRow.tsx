import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import type { Option } from '../../../domain/options';

export const UNSET_LABEL = 'Choose';

export interface OptionPickerProps {
  label: string;
  /** Shown under the label. */
  accessory?: ReactNode;
  options: Option<string>[];
  value: string | null;
  onChange: (value: string) => void;
}

interface PickerRowProps extends Omit<OptionPickerProps, 'onChange'> {
  onOpen: () => void;
}

/** The form row that shows the current option and opens the platform's picker. */
export default function PickerRow({
  label,
  accessory,
  options,
  value,
  onOpen,
}: PickerRowProps) {
  const valueLabel =
    options.find(option => option.value === value)?.label ?? UNSET_LABEL;

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueLabel}`}
      onPress={openPicker}
      className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-2 py-2 active:opacity-50"
    >
      <View className="max-w-full items-start">
        <AppText variant="bodyStrong">{label}</AppText>
        {accessory}
      </View>
      <View className="max-w-full flex-row items-center gap-1.5">
        <AppText
          color={value === null ? 'foreground-muted' : 'foreground'}
          className="shrink"
        >
          {valueLabel}
        </AppText>
        <Icon icon={ChevronsUpDown} size={16} color="foreground-muted" />
      </View>
    </Pressable>
  );
}
