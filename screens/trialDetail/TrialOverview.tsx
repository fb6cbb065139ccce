import type { LucideIcon } from 'lucide-react-native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import PreferredStar from '../../components/trials/PreferredStar';
import StatusBadge from '../../components/trials/StatusBadge';
import { formatDayAndTime } from '../../domain/dates';
import {
  formatDuration,
  formatTemperature,
  joinParts,
} from '../../domain/formatting';
import type { Trial } from '../../domain/trial';
import { useToday } from '../../hooks/useToday';

/** A longer food name gets a smaller title. */
const MAX_DISPLAY_TITLE_LENGTH = 32;

interface MetricCardProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

function MetricCard({ icon, label, value }: MetricCardProps) {
  return (
    <Card accessible className="grow gap-0.5 py-4 pl-4 pr-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={15} color="primary" />
        <AppText variant="overline" color="foreground-muted">
          {label}
        </AppText>
      </View>
      <AppText variant="display" className="min-w-28">
        {value}
      </AppText>
    </Card>
  );
}

interface TrialOverviewProps {
  trial: Trial;
}

export default function TrialOverview({ trial }: TrialOverviewProps) {
  const today = useToday();
  return (
    <>
      <View className="gap-0.5">
        <AppText
          role="heading"
          variant={
            trial.food.length > MAX_DISPLAY_TITLE_LENGTH ? 'metric' : 'display'
          }
        >
          {trial.food}
        </AppText>
        <AppText color="foreground-muted">
          {joinParts(
            trial.applianceLabel,
            formatDayAndTime(trial.createdAt, today),
          )}
        </AppText>
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          <StatusBadge status={trial.status} />
          {trial.isPreferred && (
            <Badge
              label="Preferred"
              tone="warning"
              leading={<PreferredStar size={13} />}
            />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <MetricCard
          icon={Thermometer}
          label="Temp"
          value={formatTemperature(trial)}
        />
        <MetricCard
          icon={Timer}
          label="Duration"
          value={formatDuration(trial.durationSec)}
        />
      </View>
    </>
  );
}
