import { useController } from 'react-hook-form';
import { View } from 'react-native';
import FieldFrame from '../../components/forms/FieldFrame';
import SegmentedControl from '../../components/SegmentedControl';
import { UNIT_OPTIONS } from '../../domain/options';
import NumberBox from './NumberBox';
import PreviousValue from './PreviousValue';
import type { SetupFieldProps } from './setupFieldProps';

export default function TemperatureField({ control, parent }: SetupFieldProps) {
  const { field, fieldState } = useController({ control, name: 'temperature' });
  const errorMessage = fieldState.error?.message;

  return (
    <FieldFrame
      fieldRef={field.ref}
      label="Temperature"
      accessory={
        <PreviousValue control={control} parent={parent} name="temperature" />
      }
      errorMessage={errorMessage}
    >
      <View className="flex-row gap-2">
        <NumberBox
          label="Temperature"
          inputMode="decimal"
          value={field.value.text}
          onChangeText={text => field.onChange({ ...field.value, text })}
          errorMessage={errorMessage}
        />
        <SegmentedControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={field.value.unit}
          onChange={unit => field.onChange({ ...field.value, unit })}
        />
      </View>
    </FieldFrame>
  );
}
