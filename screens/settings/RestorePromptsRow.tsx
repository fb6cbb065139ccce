import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ChoiceDialog from '../../components/dialogs/ChoiceDialog';
import { formatCount } from '../../domain/formatting';
import { useDialog } from '../../hooks/useDialog';
import { usePromptMutations, usePromptsQuery } from '../../hooks/usePrompts';
import { SettingsButton } from './SettingsRow';

function describeEdits(editedCount?: number): string {
  if (editedCount === undefined) {
    return 'Back to their original wording';
  }
  return editedCount === 0
    ? 'No prompts edited'
    : `${formatCount(editedCount, 'prompt')} edited`;
}

export default function RestorePromptsRow() {
  const editedCount = usePromptsQuery().data?.filter(
    prompt => prompt.isEdited,
  ).length;
  const { restoreAllPrompts } = usePromptMutations();
  const dialog = useDialog();

  async function restoreAndClose(): Promise<void> {
    await restoreAllPrompts();
    dialog.close();
  }

  return (
    <>
      <SettingsButton
        icon={RotateCcw}
        title="Restore all prompts"
        description={describeEdits(editedCount)}
        onPress={dialog.open}
      />
      <ChoiceDialog
        isVisible={dialog.isVisible}
        onDismiss={dialog.close}
        icon={RotateCcw}
        tone="primary"
        title="Restore all prompts?"
        message="Every title and hint goes back to its original wording. Your trials stay as they are."
        actions={[
          { label: 'Cancel', variant: 'secondary', onPress: dialog.close },
          { label: 'Restore', variant: 'primary', onPress: restoreAndClose },
        ]}
      />
    </>
  );
}
