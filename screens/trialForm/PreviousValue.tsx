import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import {
  findPreviousValue,
  type SetupInputName,
} from '../../domain/input/previousValue';
import type { SetupFieldProps } from './setupFieldProps';

interface PreviousValueProps extends SetupFieldProps {
  name: SetupInputName;
}

/** Shows "was 200 °C" while the field differs from `parent`. */
export default function PreviousValue({
  control,
  parent,
  name,
}: PreviousValueProps) {
  const value = useWatch({ control, name });
  const previousValue = parent && findPreviousValue(parent, name, value);
  if (previousValue === null) {
    return null;
  }
  return (
    <View className="max-w-full rounded-full bg-primary-muted px-2 py-px">
      <AppText variant="badge" color="primary" numberOfLines={1}>
        {`was ${previousValue}`}
      </AppText>
    </View>
  );
}
