import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TrialGate from '../../components/states/TrialGate';
import { useTrialCountsQuery } from '../../hooks/useTrialQueries';
import type { ScreenProps } from '../../navigation/types';
import CandidateList from './CandidateList';
import NoOtherTrialState from './NoOtherTrialState';

const TITLE = 'Compare with…';

export default function ComparePickerScreen({
  route,
}: ScreenProps<'ComparePicker'>) {
  const isOnlyTrial = useTrialCountsQuery().data?.totalCount === 1;
  return (
    <TrialGate trialId={route.params.trialId} title={TITLE}>
      {({ trial }) => (
        <Screen>
          <ScreenHeader title={TITLE} />
          {isOnlyTrial ? (
            <NoOtherTrialState trialId={trial.id} />
          ) : (
            <CandidateList trial={trial} />
          )}
        </Screen>
      )}
    </TrialGate>
  );
}
