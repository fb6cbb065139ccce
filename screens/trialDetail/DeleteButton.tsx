import Trash2 from 'lucide-react-native/icons/trash-2';
import ChoiceDialog from '../../components/dialogs/ChoiceDialog';
import IconButton from '../../components/IconButton';
import { formatCount } from '../../domain/formatting';
import { useDialog } from '../../hooks/useDialog';
import { useTrialMutations } from '../../hooks/useTrialMutations';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { TrialDetail } from '../../services/trialRepository';

function describeConsequences({ trial, childCount }: TrialDetail): string {
  return [
    childCount > 0 &&
      `Its ${formatCount(childCount, 'clone')} will stay in the lineage.`,
    trial.isPreferred && `${trial.food} will have no preferred trial.`,
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface DeleteButtonProps {
  detail: TrialDetail;
}

export default function DeleteButton({ detail }: DeleteButtonProps) {
  const navigation = useRootNavigation();
  const { deleteTrial } = useTrialMutations();
  const dialog = useDialog();

  async function deleteAndLeave(): Promise<void> {
    await deleteTrial(detail.trial.id);
    dialog.close();
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Trash2} label="Delete" onPress={dialog.open} />
      <ChoiceDialog
        isVisible={dialog.isVisible}
        onDismiss={dialog.close}
        icon={Trash2}
        tone="danger"
        title="Delete this trial?"
        message={describeConsequences(detail)}
        actions={[
          { label: 'Cancel', variant: 'secondary', onPress: dialog.close },
          { label: 'Delete trial', variant: 'danger', onPress: deleteAndLeave },
        ]}
      />
    </>
  );
}
