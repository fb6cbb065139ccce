import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import {
  formatCount,
  formatQuantity,
  joinParts,
} from '../../domain/formatting';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { TrialCounts } from '../../services/trialRepository';
import { clearSelection, useTrialListStore } from '../../stores/trialListStore';

function describeCounts(counts?: TrialCounts): string {
  if (!counts?.totalCount) {
    return 'Your air fryer notebook';
  }
  const { totalCount, preferredCount } = counts;
  return joinParts(
    formatCount(totalCount, 'trial'),
    preferredCount > 0
      ? formatQuantity(preferredCount.toLocaleString(), 'preferred')
      : '',
  );
}

interface TrialListHeaderProps {
  counts?: TrialCounts;
}

export default function TrialListHeader({ counts }: TrialListHeaderProps) {
  const navigation = useRootNavigation();
  const pickedCount = useTrialListStore(state => state.pickedIds.length);
  const selectionTitle = pickedCount > 0 ? `${pickedCount} of 2 picked` : null;
  useAnnouncement(selectionTitle);

  if (selectionTitle) {
    return (
      <View className="min-h-20 flex-row items-center pl-2 pr-5">
        <IconButton icon={X} label="End selection" onPress={clearSelection} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {selectionTitle}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            Tap a trial to pick or unpick it
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <View className="min-h-20 flex-row items-center gap-2 px-5 py-1">
      <View className="flex-1">
        <AppText role="heading" variant="display">
          Trials
        </AppText>
        <AppText variant="caption" color="foreground-muted">
          {describeCounts(counts)}
        </AppText>
      </View>
      <IconButton
        icon={BookOpen}
        label="Prompts"
        isRaised
        onPress={() => navigation.navigate('Prompts')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        isRaised
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
