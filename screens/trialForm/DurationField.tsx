import { useController } from 'react-hook-form';
import { View } from 'react-native';
import FieldFrame from '../../components/forms/FieldFrame';
import NumberBox from './NumberBox';
import PreviousValue from './PreviousValue';
import type { SetupFieldProps } from './setupFieldProps';

export default function DurationField({ control, parent }: SetupFieldProps) {
  const { field, fieldState } = useController({ control, name: 'duration' });
  const errorMessage = fieldState.error?.message;

  return (
    <FieldFrame
      fieldRef={field.ref}
      label="Duration"
      accessory={
        <PreviousValue control={control} parent={parent} name="duration" />
      }
      errorMessage={errorMessage}
    >
      <View className="flex-row gap-2">
        <NumberBox
          label="Minutes"
          suffix="min"
          value={field.value.minutes}
          onChangeText={minutes => field.onChange({ ...field.value, minutes })}
          errorMessage={errorMessage}
        />
        <NumberBox
          label="Seconds"
          suffix="sec"
          value={field.value.seconds}
          onChangeText={seconds => field.onChange({ ...field.value, seconds })}
          errorMessage={errorMessage}
        />
      </View>
    </FieldFrame>
  );
}
