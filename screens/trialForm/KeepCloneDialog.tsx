import CopyPlus from 'lucide-react-native/icons/copy-plus';
import ChoiceDialog from '../../components/dialogs/ChoiceDialog';
import type { LeaveGuard } from '../../hooks/forms/useLeaveGuard';

interface KeepCloneDialogProps {
  leaveGuard: LeaveGuard;
  hasChanges: boolean;
  onKeep: () => Promise<void>;
  onDelete: () => Promise<void>;
}

export default function KeepCloneDialog({
  leaveGuard,
  hasChanges,
  onKeep,
  onDelete,
}: KeepCloneDialogProps) {
  return (
    <ChoiceDialog
      isVisible={leaveGuard.isConfirming}
      onDismiss={leaveGuard.cancelLeave}
      icon={CopyPlus}
      tone="primary"
      title="Keep this draft?"
      message={
        hasChanges
          ? 'Your changes aren’t saved. If you keep the draft now, it stays an exact copy of the trial you cloned.'
          : 'It’s an exact copy of the trial you cloned.'
      }
      actions={[
        {
          label: 'Keep editing',
          variant: 'secondary',
          onPress: leaveGuard.cancelLeave,
        },
        { label: 'Keep draft', variant: 'primary', onPress: onKeep },
        { label: 'Delete draft', variant: 'dangerText', onPress: onDelete },
      ]}
    />
  );
}
