import SearchX from 'lucide-react-native/icons/search-x';
import Button from '../Button';
import IconTile from '../IconTile';
import MessageState from './MessageState';

interface NoMatchStateProps {
  message: string;
  actionLabel: string;
  onPress: () => void;
}

export default function NoMatchState({
  message,
  actionLabel,
  onPress,
}: NoMatchStateProps) {
  return (
    <MessageState
      illustration={<IconTile icon={SearchX} tone="primary" size="large" />}
      title="No matches"
      message={message}
    >
      <Button label={actionLabel} variant="secondary" onPress={onPress} />
    </MessageState>
  );
}
