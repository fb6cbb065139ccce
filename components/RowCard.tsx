import clsx from 'clsx';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import Card from './Card';

interface RowCardProps {
  children: ReactNode;
}

/** A card with a divider between its children. */
export default function RowCard({ children }: RowCardProps) {
  return (
    <Card className="px-4">
      {Children.map(children, (row, index) => (
        <View className={clsx(index > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
  );
}
