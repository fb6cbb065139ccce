import type { ReactNode } from 'react';
import { useTrialDetailQuery } from '../../hooks/useTrialQueries';
import type { TrialDetail } from '../../services/trialRepository';
import MissingTrialRedirect from './MissingTrialRedirect';
import QueryGate from './QueryGate';

interface TrialGateProps {
  trialId: string;
  /** The header title while the trial loads. */
  title?: string;
  children: (detail: TrialDetail) => ReactNode;
}

/** Loads a screen's trial, and handles a failed read and a deleted trial. */
export default function TrialGate({
  trialId,
  title,
  children,
}: TrialGateProps) {
  const query = useTrialDetailQuery(trialId);
  return (
    <QueryGate query={query} title={title}>
      {detail => (detail ? children(detail) : <MissingTrialRedirect />)}
    </QueryGate>
  );
}
