import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';
import { shadows } from '../theme/shadows';

export default function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View
      style={shadows.card}
      className={clsx('rounded-card bg-surface', className)}
      {...viewProps}
    />
  );
}
