import Star from 'lucide-react-native/icons/star';
import ReplacePreferredDialog from '../../components/dialogs/ReplacePreferredDialog';
import IconButton from '../../components/IconButton';
import type { Trial } from '../../domain/trial';
import { useDialog } from '../../hooks/useDialog';
import { useFindPreferredConflict } from '../../hooks/useFindPreferredConflict';
import { useScreenAction } from '../../hooks/useScreenAction';
import { useTrialMutations } from '../../hooks/useTrialMutations';

interface PreferredButtonProps {
  /** Must be completed. */
  trial: Trial;
}

export default function PreferredButton({ trial }: PreferredButtonProps) {
  const { markPreferred, unmarkPreferred } = useTrialMutations();
  const findPreferredConflict = useFindPreferredConflict();
  const replaceDialog = useDialog<Trial>();

  const togglePreferred = useScreenAction(async () => {
    if (trial.isPreferred) {
      return unmarkPreferred(trial.id);
    }
    const currentTrial = await findPreferredConflict(trial.id, trial.food);
    return currentTrial
      ? replaceDialog.open(currentTrial)
      : markPreferred(trial.id);
  });

  async function replacePreferred(): Promise<void> {
    await markPreferred(trial.id);
    replaceDialog.close();
  }

  return (
    <>
      <IconButton
        icon={Star}
        label={trial.isPreferred ? 'Unmark preferred' : 'Mark preferred'}
        color={trial.isPreferred ? 'preferred' : 'foreground'}
        isFilled={trial.isPreferred}
        onPress={togglePreferred}
      />
      {replaceDialog.data && (
        <ReplacePreferredDialog
          isVisible={replaceDialog.isVisible}
          currentTrial={replaceDialog.data}
          declineAction={{ label: 'Cancel', onPress: replaceDialog.close }}
          onReplace={replacePreferred}
          onDismiss={replaceDialog.close}
        />
      )}
    </>
  );
}
