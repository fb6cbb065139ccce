import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';
import { formatListDate } from '../../domain/dates';
import {
  formatDuration,
  formatTemperature,
  joinParts,
} from '../../domain/formatting';
import type { Trial } from '../../domain/trial';
import { useToday } from '../../hooks/useToday';
import type { ColumnName } from '../../stores/trialListStore';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ColumnMark from './ColumnMark';
import { describeTrial } from './describeTrial';
import ScoreBars from './ScoreBars';
import StatusBadge from './StatusBadge';
import TrialTitle from './TrialTitle';

function Metric({ icon, value }: { icon: LucideIcon; value: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={18} color="primary" />
      <AppText variant="metric">{value}</AppText>
    </View>
  );
}

interface TrialCardProps extends PressableProps {
  trial: Trial;
  pickedColumn?: ColumnName | null;
}

export default function TrialCard({
  trial,
  pickedColumn,
  ...pressableProps
}: TrialCardProps) {
  const today = useToday();
  const description = describeTrial(trial, today);

  return (
    <Pressable
      testID="trial-card"
      role="button"
      accessibilityLabel={
        pickedColumn ? `Picked as ${pickedColumn}, ${description}` : description
      }
      {...pressableProps}
    >
      {({ pressed }) => (
        <Card
          className={clsx(
            'gap-2 border-2 p-3.5',
            pickedColumn ? 'border-primary' : 'border-surface',
            pressed && 'opacity-70',
          )}
        >
          <View className="flex-row items-center gap-3">
            {pickedColumn && <ColumnMark column={pickedColumn} />}
            <View className="flex-1">
              <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                <TrialTitle trial={trial} variant="heading" />
                <StatusBadge status={trial.status} />
              </View>
              <AppText variant="caption" color="foreground-muted">
                {joinParts(
                  trial.applianceLabel,
                  formatListDate(trial.createdAt, today),
                )}
              </AppText>
            </View>
          </View>
          <View className="flex-row flex-wrap gap-x-5">
            <Metric icon={Thermometer} value={formatTemperature(trial)} />
            <Metric icon={Timer} value={formatDuration(trial.durationSec)} />
          </View>
          {trial.status === 'completed' && <ScoreBars scores={trial} />}
        </Card>
      )}
    </Pressable>
  );
}
