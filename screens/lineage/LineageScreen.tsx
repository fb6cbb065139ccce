import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import MissingTrialRedirect from '../../components/states/MissingTrialRedirect';
import QueryGate from '../../components/states/QueryGate';
import { formatCount } from '../../domain/formatting';
import { useLineageQuery } from '../../hooks/useTrialQueries';
import type { ScreenProps } from '../../navigation/types';
import LineageList from './LineageList';

const TITLE = 'Lineage';

function describeLineage(trialCount: number): string {
  return trialCount === 1
    ? 'Just this trial so far. Clone it to see what each change does.'
    : `${formatCount(trialCount, 'trial')}, and what you changed each time.`;
}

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
            <AppText color="foreground-muted" className="px-5 pb-2">
              {describeLineage(nodes.length)}
            </AppText>
            <LineageList nodes={nodes} currentTrialId={trialId} />
          </Screen>
        )
      }
    </QueryGate>
  );
}
