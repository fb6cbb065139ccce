import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { SnapshotOffer } from '../../hooks/forms/useSnapshotOffer';
import ChoiceDialog from './ChoiceDialog';

interface SnapshotOfferDialogProps {
  offer: SnapshotOffer;
}

/** Dismissing leaves the form, because typing in it would replace the snapshot. */
export default function SnapshotOfferDialog({
  offer,
}: SnapshotOfferDialogProps) {
  const navigation = useNavigation();
  return (
    <ChoiceDialog
      isVisible={offer.isPending}
      onDismiss={() => navigation.goBack()}
      icon={History}
      tone="primary"
      title="Pick up where you left off?"
      message="Crispbook closed before you saved this form. What you entered is still here."
      actions={[
        {
          label: 'Discard',
          variant: 'secondary',
          onPress: offer.discardSnapshot,
        },
        {
          label: 'Continue',
          variant: 'primary',
          onPress: offer.restoreSnapshot,
        },
      ]}
    />
  );
}
