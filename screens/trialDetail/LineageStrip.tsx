import GitBranch from 'lucide-react-native/icons/git-branch';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import TextButton from '../../components/TextButton';
import DeletedParentMarker from '../../components/trials/DeletedParentMarker';
import { formatCalendarDate } from '../../domain/dates';
import { formatCount } from '../../domain/formatting';
import type { Trial } from '../../domain/trial';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { TrialDetail } from '../../services/trialRepository';

function ParentLink({ parent }: { parent: Trial }) {
  const navigation = useRootNavigation();
  const today = useToday();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.push('TrialDetail', { trialId: parent.id })}
      className="-my-3 py-3 active:opacity-50"
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        {'From '}
        <AppText variant="bodyStrong" color="primary">
          {`${parent.food}, ${formatCalendarDate(parent.createdAt, today)}`}
        </AppText>
      </AppText>
    </Pressable>
  );
}

interface LineageStripProps {
  detail: TrialDetail;
}

export default function LineageStrip({
  detail: { trial, parent, childCount },
}: LineageStripProps) {
  const navigation = useRootNavigation();
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3">
      <IconTile icon={GitBranch} tone="primary" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          {parent ? (
            <ParentLink parent={parent} />
          ) : (
            <AppText variant="bodyStrong">
              {trial.hasDeletedParent ? 'Cloned trial' : 'Original trial'}
            </AppText>
          )}
          {trial.hasDeletedParent && <DeletedParentMarker />}
          <AppText variant="caption" color="foreground-muted">
            {childCount === 0
              ? 'No clones yet'
              : formatCount(childCount, 'clone')}
          </AppText>
        </View>
        <TextButton
          label="View lineage"
          onPress={() => navigation.push('Lineage', { trialId: trial.id })}
        />
      </View>
    </Card>
  );
}
