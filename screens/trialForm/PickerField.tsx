import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { listOptions } from '../../domain/options';
import DropdownPicker from './picker/DropdownPicker';
import SheetPicker from './picker/SheetPicker';
import PreviousValue from './PreviousValue';
import type { SetupFieldProps } from './setupFieldProps';

interface PickerFieldProps extends SetupFieldProps {
  name: 'startingState' | 'basketLoad' | 'midpointAction';
  label: string;
  optionLabels: Record<string, string>;
}

export default function PickerField({
  control,
  parent,
  name,
  label,
  optionLabels,
}: PickerFieldProps) {
  const { field } = useController({ control, name });
  const PlatformPicker =
    Platform.OS === 'android' ? DropdownPicker : SheetPicker;
  return (
    <PlatformPicker
      label={label}
      accessory={
        <PreviousValue control={control} parent={parent} name={name} />
      }
      options={listOptions(optionLabels)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
