import { Picker } from '@react-native-picker/picker';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { fontFamilies, typeScale } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import PickerRow, { UNSET_LABEL, type OptionPickerProps } from './PickerRow';

const UNSET_VALUE = '';

/** Android: the row opens the menu of an invisible spinner that lies over it. */
export default function DropdownPicker({
  onChange,
  ...rowProps
}: OptionPickerProps) {
  const palette = usePalette();
  const pickerRef = useRef<Picker<string>>(null);
  const { label, options, value } = rowProps;
  const itemStyle = {
    color: palette.foreground,
    backgroundColor: palette.surface,
    fontFamily: fontFamilies.sans,
    fontSize: typeScale.body.fontSize,
  };

  // A spinner always has a selected item and reports only changes, so an unset
  // field needs an extra item. It stays, because removing it would shift the
  // indexes that the spinner reports.
  const [hasUnsetItem] = useState(value === null);

  return (
    <View>
      <PickerRow {...rowProps} onOpen={() => pickerRef.current?.focus()} />
      <View
        aria-hidden
        collapsable={false}
        className="pointer-events-none absolute right-0 top-0 w-56 opacity-0"
      >
        <Picker
          ref={pickerRef}
          mode="dropdown"
          testID={`${label} picker`}
          selectedValue={value ?? UNSET_VALUE}
          onValueChange={nextValue => nextValue && onChange(nextValue)}
        >
          {hasUnsetItem && (
            <Picker.Item
              value={UNSET_VALUE}
              label={UNSET_LABEL}
              enabled={false}
              style={{ ...itemStyle, color: palette['foreground-muted'] }}
            />
          )}
          {options.map(option => (
            <Picker.Item key={option.value} {...option} style={itemStyle} />
          ))}
        </Picker>
      </View>
    </View>
  );
}
