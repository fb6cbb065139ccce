import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Button from '../Button';
import IconTile from '../IconTile';
import MessageState from './MessageState';

const TITLE = 'Couldn’t load this';

interface ReadErrorStateProps {
  onRetry: () => void;
}

export default function ReadErrorState({ onRetry }: ReadErrorStateProps) {
  useAnnouncement(TITLE);
  return (
    <MessageState
      illustration={<IconTile icon={DatabaseZap} tone="danger" size="large" />}
      title={TITLE}
      message="Your entries couldn’t be read just now. Nothing has been deleted."
    >
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </MessageState>
  );
}
