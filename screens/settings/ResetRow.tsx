import Trash2 from 'lucide-react-native/icons/trash-2';
import ResetDialog from '../../components/dialogs/ResetDialog';
import { useRepositories } from '../../contexts/RepositoriesContext';
import { formatCount } from '../../domain/formatting';
import { useDialog } from '../../hooks/useDialog';
import { useResetAllData } from '../../hooks/useResetAllData';
import { useTrialCountsQuery } from '../../hooks/useTrialQueries';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SettingsButton } from './SettingsRow';

export default function ResetRow() {
  const navigation = useRootNavigation();
  const resetAllData = useResetAllData(useRepositories().resetAll);
  const totalCount = useTrialCountsQuery().data?.totalCount;
  const dialog = useDialog();
  const scope = totalCount
    ? `${formatCount(totalCount, 'trial')} and your prompt edits`
    : 'all trials and prompt edits';

  async function resetAndLeave(): Promise<void> {
    await resetAllData();
    dialog.close();
    navigation.popToTop();
  }

  return (
    <>
      <SettingsButton
        icon={Trash2}
        title="Reset all data"
        description={`Deletes ${scope}`}
        isDestructive
        onPress={dialog.open}
      />
      <ResetDialog
        isVisible={dialog.isVisible}
        scope={scope}
        onReset={resetAndLeave}
        onDismiss={dialog.close}
      />
    </>
  );
}
