import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ColumnMark from '../../components/trials/ColumnMark';
import { describeTrial } from '../../components/trials/describeTrial';
import StatusBadge from '../../components/trials/StatusBadge';
import TrialTitle from '../../components/trials/TrialTitle';
import { formatDay } from '../../domain/dates';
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
      <Card className="grow p-3">
        <View className="mb-1 min-h-8 flex-row flex-wrap items-center justify-between gap-1">
          <ColumnMark column={column} />
          {average === null ? (
            <StatusBadge status={trial.status} />
          ) : (
            <AppText variant="heading">
              {average}
              <AppText variant="caption" color="foreground-muted">
                {' avg'}
              </AppText>
            </AppText>
          )}
        </View>
        <TrialTitle trial={trial} variant="subheading" />
        <AppText variant="caption" color="foreground-muted">
          {formatDay(trial.createdAt, today)}
        </AppText>
      </Card>
    </Pressable>
  );
}
