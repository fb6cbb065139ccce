import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Button from '../../components/Button';
import ResetDialog from '../../components/dialogs/ResetDialog';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import MessageState from '../../components/states/MessageState';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDialog } from '../../hooks/useDialog';
import { useResetAllData } from '../../hooks/useResetAllData';
import { NewerSchemaError } from '../../services/storage';

const OPEN_FAILED_TEXT = {
  title: 'Couldn’t open your trials',
  message:
    'Nothing has been deleted. If your phone is low on storage, free some space and try again.',
};
const NEWER_SCHEMA_TEXT = {
  title: 'Update Crispbook',
  message:
    'Your trials were saved by a newer version of the app. Nothing has been changed. Update to open them.',
};

interface StorageErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export default function StorageErrorScreen({
  error,
  onRetry,
}: StorageErrorScreenProps) {
  const { storage } = useServices();
  const resetAllData = useResetAllData(storage.deleteDatabase);
  const resetDialog = useDialog();
  const text =
    error instanceof NewerSchemaError ? NEWER_SCHEMA_TEXT : OPEN_FAILED_TEXT;
  useAnnouncement(text.title);

  async function resetAndRetry(): Promise<void> {
    await resetAllData();
    resetDialog.close();
    onRetry();
  }

  return (
    <Screen>
      <MessageState
        illustration={
          <IconTile icon={DatabaseZap} tone="danger" size="large" />
        }
        {...text}
      >
        <Button label="Retry" icon={RotateCw} onPress={onRetry} />
        <Button
          label="Reset all data"
          variant="dangerText"
          onPress={resetDialog.open}
        />
      </MessageState>
      <ResetDialog
        isVisible={resetDialog.isVisible}
        scope="all your trials and prompt edits"
        onReset={resetAndRetry}
        onDismiss={resetDialog.close}
      />
    </Screen>
  );
}
