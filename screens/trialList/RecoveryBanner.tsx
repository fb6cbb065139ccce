import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import { formatDayAndTime } from '../../domain/dates';
import { joinParts } from '../../domain/formatting';
import type { SnapshotSummary } from '../../domain/snapshot';
import { useScreenAction } from '../../hooks/useScreenAction';
import {
  useDeleteSnapshot,
  useNewestSnapshotQuery,
} from '../../hooks/useSnapshots';
import { useToday } from '../../hooks/useToday';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { hasSelection, useTrialListStore } from '../../stores/trialListStore';

function describeForm({ form, trialId }: SnapshotSummary): string {
  if (trialId === null) {
    return 'Unsaved trial';
  }
  return form === 'setup' ? 'Unsaved changes' : 'Unsaved result';
}

function SnapshotBanner({ snapshot }: { snapshot: SnapshotSummary }) {
  const navigation = useRootNavigation();
  const today = useToday();
  const deleteSnapshot = useDeleteSnapshot();
  const discardSnapshot = useScreenAction(() => deleteSnapshot(snapshot));

  function continueForm(): void {
    const { form, trialId, promptId } = snapshot;
    if (trialId === null) {
      navigation.navigate('NewTrial', {
        promptId: promptId ?? undefined,
        restoresSnapshot: true,
      });
    } else {
      navigation.navigate(form === 'setup' ? 'EditTrial' : 'TrialResult', {
        trialId,
        restoresSnapshot: true,
      });
    }
  }

  return (
    <View className="mx-5 mb-3 gap-1 rounded-card bg-primary-muted px-4 pb-2 pt-3">
      <View className="flex-row items-center gap-2.5">
        <Icon icon={History} color="primary" />
        <View accessible className="flex-1">
          <AppText variant="bodyStrong">{describeForm(snapshot)}</AppText>
          <AppText variant="caption" color="foreground-muted" numberOfLines={2}>
            {joinParts(
              snapshot.food.trim(),
              formatDayAndTime(snapshot.updatedAt, today),
            )}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <Chip label="Discard" onPress={discardSnapshot} />
        <Chip label="Continue" isEmphasized onPress={continueForm} />
      </View>
    </View>
  );
}

/** Offers the newest form that was still unsaved when the app ended. */
export default function RecoveryBanner() {
  const { data: snapshot } = useNewestSnapshotQuery();
  const isSelecting = useTrialListStore(hasSelection);
  return snapshot && !isSelecting ? (
    <SnapshotBanner snapshot={snapshot} />
  ) : null;
}
