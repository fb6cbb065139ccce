import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import BottomInset from '../../components/BottomInset';
import Chip from '../../components/Chip';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionLabel from '../../components/SectionLabel';
import TrialGate from '../../components/states/TrialGate';
import {
  compareScores,
  compareSetups,
  type ComparisonRow,
} from '../../domain/comparison';
import type { Trial } from '../../domain/trial';
import type { ScreenProps } from '../../navigation/types';
import ColumnHeader from './ColumnHeader';
import ComparisonTable from './ComparisonTable';

const TITLE = 'Compare';

function sortDifferencesFirst(rows: ComparisonRow[]): ComparisonRow[] {
  return [
    ...rows.filter(row => row.isDifferent),
    ...rows.filter(row => !row.isDifferent),
  ];
}

function describeDifferenceCount(rows: ComparisonRow[]): string {
  const count = rows.filter(row => row.isDifferent).length;
  if (count === 0) {
    return 'Same setup';
  }
  return count === 1 ? '1 setting differs' : `${count} settings differ`;
}

function Comparison({ first, second }: { first: Trial; second: Trial }) {
  const [isSwapped, setIsSwapped] = useState(false);
  const [hidesEqualRows, setHidesEqualRows] = useState(false);
  const [a, b] = isSwapped ? [second, first] : [first, second];
  const setupRows = sortDifferencesFirst(compareSetups(a, b));

  return (
    <Screen>
      <ScreenHeader title={TITLE}>
        <View className="mr-3">
          <Chip
            label="Swap"
            icon={ArrowLeftRight}
            onPress={() => setIsSwapped(!isSwapped)}
          />
        </View>
      </ScreenHeader>
      <ScreenScrollView>
        <View className="flex-row gap-3">
          <ColumnHeader column="A" trial={a} />
          <ColumnHeader column="B" trial={b} />
        </View>
        <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText role="heading" variant="bodyStrong">
            {describeDifferenceCount(setupRows)}
          </AppText>
          <Chip
            role="checkbox"
            label="Only differences"
            isChecked={hidesEqualRows}
            onPress={() => setHidesEqualRows(!hidesEqualRows)}
          />
        </View>
        <ComparisonTable
          rows={setupRows}
          hidesEqualRows={hidesEqualRows}
          emptyMessage="Every setting is the same."
        />
        <SectionLabel label="Scores" />
        <ComparisonTable
          rows={compareScores(a, b)}
          hidesEqualRows={hidesEqualRows}
          emptyMessage="No score differs."
        />
        <BottomInset />
      </ScreenScrollView>
    </Screen>
  );
}

export default function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { trialIdA, trialIdB } = route.params;
  return (
    <TrialGate trialId={trialIdA} title={TITLE}>
      {({ trial: first }) => (
        <TrialGate trialId={trialIdB} title={TITLE}>
          {({ trial: second }) => <Comparison first={first} second={second} />}
        </TrialGate>
      )}
    </TrialGate>
  );
}
