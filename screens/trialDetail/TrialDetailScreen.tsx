import Check from 'lucide-react-native/icons/check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import TrialGate from '../../components/states/TrialGate';
import AdjustmentBanner from '../../components/trials/AdjustmentBanner';
import { useCloneTrial } from '../../hooks/useCloneTrial';
import type { ScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { TrialDetail } from '../../services/trialRepository';
import DeleteButton from './DeleteButton';
import LineageStrip from './LineageStrip';
import PreferredButton from './PreferredButton';
import ResultCard from './ResultCard';
import SetupCard from './SetupCard';
import TrialOverview from './TrialOverview';

function TrialDetailContent({ detail }: { detail: TrialDetail }) {
  const navigation = useRootNavigation();
  const { trial } = detail;
  const trialId = trial.id;
  const isDraft = trial.status === 'draft';
  const cloneTrial = useCloneTrial(trialId, params =>
    navigation.navigate('EditTrial', params),
  );
  const openResultForm = () => navigation.navigate('TrialResult', { trialId });

  const compareButton = (
    <Button
      label="Compare with…"
      icon={Columns2}
      variant="secondary"
      onPress={() => navigation.navigate('ComparePicker', { trialId })}
      className={isDraft ? undefined : 'grow'}
    />
  );

  return (
    <Screen>
      <ScreenHeader>
        {!isDraft && <PreferredButton trial={trial} />}
        <IconButton
          icon={Pencil}
          label="Edit"
          onPress={() => navigation.navigate('EditTrial', { trialId })}
        />
        <DeleteButton detail={detail} />
      </ScreenHeader>
      <ScreenScrollView>
        <TrialOverview trial={trial} />
        {!isDraft && <ResultCard trial={trial} onEdit={openResultForm} />}
        {trial.nextAdjustment !== '' && (
          <AdjustmentBanner
            title="Next adjustment"
            text={trial.nextAdjustment}
          />
        )}
        <LineageStrip detail={detail} />
        {isDraft && compareButton}
        <SetupCard trial={trial} />
      </ScreenScrollView>
      <ActionBar>
        <View className="flex-row flex-wrap gap-2">
          {!isDraft && compareButton}
          <Button
            label="Clone"
            icon={CopyPlus}
            variant={isDraft ? 'secondary' : 'primary'}
            onPress={cloneTrial}
            className="grow"
          />
          {isDraft && (
            <Button
              label="Complete"
              icon={Check}
              onPress={openResultForm}
              className="grow"
            />
          )}
        </View>
      </ActionBar>
    </Screen>
  );
}

export default function TrialDetailScreen({
  route,
}: ScreenProps<'TrialDetail'>) {
  return (
    <TrialGate trialId={route.params.trialId}>
      {detail => <TrialDetailContent detail={detail} />}
    </TrialGate>
  );
}
