import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { describeTrial } from '../../components/trials/describeTrial';
import StatusBadge from '../../components/trials/StatusBadge';
import TrialTitle from '../../components/trials/TrialTitle';
import { formatDay } from '../../domain/dates';
import {
  formatTemperatureAndDuration,
  joinParts,
} from '../../domain/formatting';
import type { LineageNode } from '../../domain/lineage';
import { formatAverageScore } from '../../domain/scores';
import { listSetupChanges } from '../../domain/setupChanges';
import type { Trial } from '../../domain/trial';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { MAX_LANE_INDEX } from './LineageConnectors';

const SAME_SETUP = 'Same setup';

function summarizeTrial(trial: Trial, today: Date): string {
  return joinParts(
    formatTemperatureAndDuration(trial),
    formatDay(trial.createdAt, today),
  );
}

function listChangeLabels({ trial, parent }: LineageNode): string[] {
  if (!parent) {
    return [];
  }
  const changes = listSetupChanges(parent, trial);
  return changes.length > 0
    ? changes.map(change => change.summary)
    : [SAME_SETUP];
}

interface LineageCardProps {
  node: LineageNode;
  isCurrent: boolean;
}

export default function LineageCard({ node, isCurrent }: LineageCardProps) {
  const navigation = useRootNavigation();
  const today = useToday();
  const { trial, parent, depth } = node;
  const average = formatAverageScore(trial);
  const changeLabels = listChangeLabels(node);
  const origin = parent && `From ${summarizeTrial(parent, today)}`;
  const accessibleName = [
    isCurrent && 'This trial',
    describeTrial(trial, today),
    origin,
    ...changeLabels,
  ]
    .filter(Boolean)
    .join(', ');

  function openDetail(): void {
    // The current trial's Detail is the screen under this one.
    if (isCurrent) {
      navigation.goBack();
    } else {
      navigation.push('TrialDetail', { trialId: trial.id });
    }
  }

  return (
    <Pressable
      role="button"
      testID="lineage-node"
      aria-label={accessibleName}
      onPress={openDetail}
      className="active:opacity-70"
    >
      <Card
        className={clsx(
          'gap-2 border-2 px-3 py-2.5',
          isCurrent ? 'border-primary' : 'border-surface',
        )}
      >
        <View>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <TrialTitle trial={trial} variant="subheading" />
            {isCurrent && (
              <AppText variant="label" color="primary">
                This trial
              </AppText>
            )}
            <View className="ml-auto">
              {average === null ? (
                <StatusBadge status={trial.status} />
              ) : (
                <AppText variant="metric">{average}</AppText>
              )}
            </View>
          </View>
          <AppText variant="caption" color="foreground-muted">
            {summarizeTrial(trial, today)}
          </AppText>
        </View>
        {changeLabels.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {changeLabels.map(label => (
              <Badge
                key={label}
                label={label}
                tone={label === SAME_SETUP ? 'neutral' : 'primary'}
              />
            ))}
          </View>
        )}
        {depth >= MAX_LANE_INDEX && (
          <AppText variant="caption" color="foreground-muted">
            {`Branch level ${depth}\n${origin}`}
          </AppText>
        )}
      </Card>
    </Pressable>
  );
}
