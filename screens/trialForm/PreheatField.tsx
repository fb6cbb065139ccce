import { useController } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import FieldFrame from '../../components/forms/FieldFrame';
import FieldLabel from '../../components/forms/FieldLabel';
import SegmentedControl from '../../components/SegmentedControl';
import NumberBox from './NumberBox';
import PreviousValue from './PreviousValue';
import type { SetupFieldProps } from './setupFieldProps';

const PREHEAT_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export default function PreheatField({ control, parent }: SetupFieldProps) {
  const { field, fieldState } = useController({ control, name: 'preheat' });
  const errorMessage = fieldState.error?.message;

  return (
    <View className="py-2">
      <FieldFrame fieldRef={field.ref} errorMessage={errorMessage}>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full items-start">
            <AppText variant="bodyStrong">Preheat</AppText>
            <PreviousValue control={control} parent={parent} name="preheat" />
          </View>
          <SegmentedControl
            label="Preheat"
            options={PREHEAT_OPTIONS}
            value={field.value.isEnabled}
            onChange={isEnabled =>
              field.onChange({ ...field.value, isEnabled })
            }
          />
        </View>
        {field.value.isEnabled && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <FieldLabel label="Preheat time" isOptional />
            <NumberBox
              label="Preheat minutes"
              suffix="min"
              className="max-w-36 grow basis-24"
              value={field.value.minutes}
              onChangeText={minutes =>
                field.onChange({ ...field.value, minutes })
              }
              errorMessage={errorMessage}
            />
          </View>
        )}
      </FieldFrame>
    </View>
  );
}
