import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Button from '../../components/Button';
import MessageState from '../../components/states/MessageState';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import AirFryerIllustration from './AirFryerIllustration';

export default function EmptyLogState() {
  const navigation = useRootNavigation();
  return (
    <MessageState
      illustration={<AirFryerIllustration />}
      title="No trials yet"
      message="Write down your settings, score the result, then change one thing and try again."
    >
      <Button
        label="Start from a prompt"
        icon={BookOpen}
        onPress={() => navigation.navigate('Prompts')}
      />
      <Button
        label="Custom trial"
        icon={Plus}
        variant="secondary"
        onPress={() => navigation.navigate('NewTrial', {})}
      />
    </MessageState>
  );
}
