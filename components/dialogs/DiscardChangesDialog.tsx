import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { LeaveGuard } from '../../hooks/forms/useLeaveGuard';
import ChoiceDialog from './ChoiceDialog';

interface DiscardChangesDialogProps {
  leaveGuard: LeaveGuard;
  onDiscard: () => unknown;
}

export default function DiscardChangesDialog({
  leaveGuard,
  onDiscard,
}: DiscardChangesDialogProps) {
  return (
    <ChoiceDialog
      isVisible={leaveGuard.isConfirming}
      onDismiss={leaveGuard.cancelLeave}
      icon={PencilOff}
      tone="danger"
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      actions={[
        {
          label: 'Keep editing',
          variant: 'secondary',
          onPress: leaveGuard.cancelLeave,
        },
        { label: 'Discard', variant: 'danger', onPress: onDiscard },
      ]}
    />
  );
}
