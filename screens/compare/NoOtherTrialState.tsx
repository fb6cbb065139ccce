import Columns2 from 'lucide-react-native/icons/columns-2';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import MessageState from '../../components/states/MessageState';
import { useCloneTrial } from '../../hooks/useCloneTrial';
import { useRootNavigation } from '../../navigation/useRootNavigation';

interface NoOtherTrialStateProps {
  trialId: string;
}

export default function NoOtherTrialState({ trialId }: NoOtherTrialStateProps) {
  const navigation = useRootNavigation();
  const cloneTrial = useCloneTrial(trialId, params =>
    navigation.replace('EditTrial', params),
  );
  return (
    <MessageState
      illustration={<IconTile icon={Columns2} tone="primary" size="large" />}
      title="No other trial yet"
      message="Clone this one and change one thing. Then you can see the two side by side."
    >
      <Button label="Clone" icon={CopyPlus} onPress={cloneTrial} />
    </MessageState>
  );
}
