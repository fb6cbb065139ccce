import { View } from 'react-native';
import type { ColumnName } from '../../stores/trialListStore';
import AppText from '../AppText';

interface ColumnMarkProps {
  column: ColumnName;
}

export default function ColumnMark({ column }: ColumnMarkProps) {
  return (
    <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary px-2">
      <AppText variant="badge" color="on-primary">
        {column}
      </AppText>
    </View>
  );
}
