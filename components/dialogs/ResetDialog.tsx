import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { isResetConfirmation } from '../../domain/settings';
import TextBox from '../TextBox';
import Dialog from './Dialog';
import DialogContent, { type DialogAction } from './DialogContent';

interface ResetStepsProps {
  /** What will be deleted, as in "12 trials and your prompt edits". */
  scope: string;
  onReset: () => Promise<void>;
  onDismiss: () => void;
}

function ResetSteps({ scope, onReset, onDismiss }: ResetStepsProps) {
  const [step, setStep] = useState<'warning' | 'confirmation'>('warning');
  const [typedText, setTypedText] = useState('');
  const cancelAction: DialogAction = {
    label: 'Cancel',
    variant: 'secondary',
    onPress: onDismiss,
  };

  if (step === 'warning') {
    return (
      <DialogContent
        key={step}
        icon={Trash2}
        tone="danger"
        title="Reset all data?"
        message={`This deletes ${scope}, and sets the default unit back to °C.`}
        actions={[
          cancelAction,
          {
            label: 'Continue',
            variant: 'danger',
            onPress: () => setStep('confirmation'),
          },
        ]}
      />
    );
  }
  return (
    <DialogContent
      key={step}
      icon={Trash2}
      tone="danger"
      title="Type RESET to confirm"
      message={`You will lose ${scope} for good. There is no backup.`}
      actions={[
        cancelAction,
        {
          label: 'Reset',
          variant: 'danger',
          onPress: onReset,
          isDisabled: !isResetConfirmation(typedText),
        },
      ]}
    >
      <TextBox
        label="Type RESET to confirm"
        value={typedText}
        onChangeText={setTypedText}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </DialogContent>
  );
}

interface ResetDialogProps extends ResetStepsProps {
  isVisible: boolean;
}

/** Both steps share one Modal: iOS cannot present one while another closes. */
export default function ResetDialog({
  isVisible,
  ...stepsProps
}: ResetDialogProps) {
  return (
    <Dialog isVisible={isVisible} onDismiss={stepsProps.onDismiss}>
      <ResetSteps {...stepsProps} />
    </Dialog>
  );
}
