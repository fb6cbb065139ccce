import clsx from 'clsx';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {
  describeComparisonRow,
  type ComparisonRow,
} from '../../domain/comparison';
import { EMPTY_VALUE } from '../../domain/formatting';

function TableRow({ row }: { row: ComparisonRow }) {
  const valueVariant = row.isDifferent ? 'bodyStrong' : 'body';
  return (
    <View
      accessible
      role="listitem"
      aria-label={describeComparisonRow(row)}
      className={clsx(
        'gap-0.5 rounded-2xl px-3 py-2',
        row.isDifferent && 'bg-primary-muted',
      )}
    >
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <AppText variant="caption" color="foreground-muted">
          {row.label}
        </AppText>
        {row.isDifferent && (
          <View className="h-1.5 w-1.5 rounded-full bg-primary" />
        )}
        {row.difference !== null && (
          <AppText
            variant="label"
            color={row.isDifferent ? 'primary' : 'foreground-muted'}
            className="ml-auto"
          >
            {row.difference}
          </AppText>
        )}
      </View>
      <View className="flex-row gap-3">
        <AppText variant={valueVariant} className="flex-1">
          {row.valueA || EMPTY_VALUE}
        </AppText>
        <AppText variant={valueVariant} className="flex-1">
          {row.valueB || EMPTY_VALUE}
        </AppText>
      </View>
    </View>
  );
}

interface ComparisonTableProps {
  rows: ComparisonRow[];
  hidesEqualRows: boolean;
  /** Shown when every row is hidden. */
  emptyMessage: string;
}

export default function ComparisonTable({
  rows,
  hidesEqualRows,
  emptyMessage,
}: ComparisonTableProps) {
  const visibleRows = rows.filter(row => row.isDifferent || !hidesEqualRows);
  if (visibleRows.length === 0) {
    return (
      <Card className="p-4">
        <AppText color="foreground-muted">{emptyMessage}</AppText>
      </Card>
    );
  }
  return (
    <Card role="list" className="gap-1 p-1">
      {visibleRows.map(row => (
        <TableRow key={row.label} row={row} />
      ))}
    </Card>
  );
}
