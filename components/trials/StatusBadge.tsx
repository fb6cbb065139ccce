import type { TrialStatus } from '../../domain/trial';
import Badge from '../Badge';
import { STATUS_LABELS } from './describeTrial';

interface StatusBadgeProps {
  status: TrialStatus;
}

export default function StatusBadge({ status }: StatusBadgeProps) {
  return (
    <Badge
      label={STATUS_LABELS[status]}
      tone={status === 'draft' ? 'warning' : 'success'}
    />
  );
}
