import { memo } from 'react';
import TrialCard from '../../components/trials/TrialCard';
import type { Trial } from '../../domain/trial';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import {
  hasSelection,
  togglePick,
  usePickedColumn,
} from '../../stores/trialListStore';

interface TrialListItemProps {
  trial: Trial;
}

function TrialListItem({ trial }: TrialListItemProps) {
  const navigation = useRootNavigation();
  const pickedColumn = usePickedColumn(trial.id);

  // Reading the store at the time of the tap keeps unpicked cards from
  // re-rendering when selection starts or ends.
  function openOrPick(): void {
    if (hasSelection()) {
      togglePick(trial.id);
    } else {
      navigation.navigate('TrialDetail', { trialId: trial.id });
    }
  }

  return (
    <TrialCard
      trial={trial}
      pickedColumn={pickedColumn}
      onPress={openOrPick}
      onLongPress={() => togglePick(trial.id)}
      accessibilityState={{ selected: pickedColumn !== null }}
      accessibilityActions={[
        { name: 'pick', label: pickedColumn ? 'Unpick' : 'Pick to compare' },
      ]}
      onAccessibilityAction={() => togglePick(trial.id)}
    />
  );
}

export default memo(TrialListItem);
