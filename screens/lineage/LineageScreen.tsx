import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import MissingTrialRedirect from '../../components/states/MissingTrialRedirect';
import QueryGate from '../../components/states/QueryGate';
import { useLineageQuery } from '../../hooks/useTrialQueries';
import type { ScreenProps } from '../../navigation/types';
import LineageList from './LineageList';

const TITLE = 'Lineage';

export default function LineageScreen({ route }: ScreenProps<'Lineage'>) {
  const { trialId } = route.params;
  const query = useLineageQuery(trialId);
  return (
    <QueryGate query={query} title={TITLE}>
      {nodes =>
        nodes.length === 0 ? (
          <MissingTrialRedirect />
        ) : (
          <Screen>
            <ScreenHeader title={TITLE} />

            <LineageList nodes={nodes} currentTrialId={trialId} />
          </Screen>
        )
      }
    </QueryGate>
  );
}
