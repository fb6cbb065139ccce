import Dialog from './Dialog';
import DialogContent, { type DialogContentProps } from './DialogContent';
import type { OverlayProps } from './Overlay';

type ChoiceDialogProps = Omit<OverlayProps, 'children'> & DialogContentProps;

/** A dialog with a single step. */
export default function ChoiceDialog({
  isVisible,
  onDismiss,
  ...contentProps
}: ChoiceDialogProps) {
  return (
    <Dialog isVisible={isVisible} onDismiss={onDismiss}>
      <DialogContent {...contentProps} />
    </Dialog>
  );
}
