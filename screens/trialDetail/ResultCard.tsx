import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TextButton from '../../components/TextButton';
import ScoreBars from '../../components/trials/ScoreBars';
import { formatDayAndTime } from '../../domain/dates';
import { formatAverageScore } from '../../domain/scores';
import type { Trial } from '../../domain/trial';
import { useToday } from '../../hooks/useToday';

interface ResultCardProps {
  /** Must be completed. */
  trial: Trial;
  onEdit: () => void;
}

export default function ResultCard({ trial, onEdit }: ResultCardProps) {
  const today = useToday();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" variant="overline" color="foreground-muted">
          Result
        </AppText>
        <View accessible className="flex-row items-baseline gap-1">
          <AppText variant="metric">{formatAverageScore(trial)}</AppText>
          <AppText variant="caption" color="foreground-muted">
            average
          </AppText>
        </View>
      </View>
      <ScoreBars scores={trial} />
      {trial.notes !== '' && <AppText>{trial.notes}</AppText>}
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText
          variant="caption"
          color="foreground-muted"
          className="max-w-full"
        >
          {`Scored ${formatDayAndTime(trial.completedAt!, today)}`}
        </AppText>
        <TextButton label="Edit result" onPress={onEdit} />
      </View>
    </Card>
  );
}
