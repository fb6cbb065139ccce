import Star from 'lucide-react-native/icons/star';
import { useServices } from '../../contexts/ServicesContext';
import { formatCalendarDate } from '../../domain/dates';
import { formatDuration, formatTemperature } from '../../domain/formatting';
import type { Trial } from '../../domain/trial';
import { useToday } from '../../hooks/useToday';
import ChoiceDialog from './ChoiceDialog';
import type { DialogAction } from './DialogContent';

interface ReplacePreferredDialogProps {
  isVisible: boolean;
  /** The trial that would lose the star. */
  currentTrial: Trial;
  declineAction: Pick<DialogAction, 'label' | 'onPress'>;
  onReplace: () => Promise<void>;
  onDismiss: () => void;
  failureMessage?: string;
}

function describeReplacedTrial(trial: Trial, today: Date): string {
  const date = formatCalendarDate(trial.createdAt, today);
  const setup = `${formatTemperature(trial)} for ${formatDuration(trial.durationSec)}`;
  const appliance = trial.applianceLabel && ` in ${trial.applianceLabel}`;
  return `The star moves from your ${date} trial: ${setup}${appliance}.`;
}

export default function ReplacePreferredDialog({
  currentTrial,
  declineAction,
  onReplace,
  ...dialogProps
}: ReplacePreferredDialogProps) {
  const { haptics } = useServices();
  const today = useToday();

  async function replacePreferred(): Promise<void> {
    await onReplace();
    haptics.playTick();
  }

  return (
    <ChoiceDialog
      {...dialogProps}
      icon={Star}
      tone="warning"
      title={`Replace preferred for ${currentTrial.food}?`}
      message={describeReplacedTrial(currentTrial, today)}
      actions={[
        { ...declineAction, variant: 'secondary' },
        { label: 'Replace', variant: 'primary', onPress: replacePreferred },
      ]}
    />
  );
}
