import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ColumnMark from '../../components/trials/ColumnMark';
import {
  describeTrial,
  STATUS_LABELS,
} from '../../components/trials/describeTrial';
import TrialTitle from '../../components/trials/TrialTitle';
import { formatDay } from '../../domain/dates';
import { joinParts } from '../../domain/formatting';
import { formatAverageScore } from '../../domain/scores';
import type { Trial } from '../../domain/trial';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { ColumnName } from '../../stores/trialListStore';

interface ColumnHeaderProps {
  column: ColumnName;
  trial: Trial;
}

export default function ColumnHeader({ column, trial }: ColumnHeaderProps) {
  const navigation = useRootNavigation();
  const today = useToday();
  const average = formatAverageScore(trial);

  return (
    <Pressable
      role="button"
      aria-label={`Trial ${column}, ${describeTrial(trial, today)}`}
      onPress={() => navigation.push('TrialDetail', { trialId: trial.id })}
      className="flex-1 active:opacity-70"
    >
      <Card className="grow justify-between gap-1 p-3">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ColumnMark column={column} />
          <TrialTitle trial={trial} variant="subheading" />
        </View>
        <AppText variant="caption" color="foreground-muted">
          {joinParts(
            formatDay(trial.createdAt, today),
            average === null ? STATUS_LABELS.draft : `avg\u00a0${average}`,
          )}
        </AppText>
      </Card>
    </Pressable>
  );
}
