import { useEffect, useState } from 'react';
import type {
  SnapshotForm,
  SnapshotInputs,
  SnapshotKey,
} from '../../domain/snapshot';
import { useDeleteSnapshot, useStoredSnapshotQuery } from '../useSnapshots';
import type { ParsedFormState } from './useParsedForm';

export interface SnapshotOffer {
  /** True while a stored snapshot waits for Continue or Discard. */
  isPending: boolean;
  restoreSnapshot: () => void;
  discardSnapshot: () => Promise<void>;
}

/** `isAccepted` restores the snapshot without asking. */
export function useSnapshotOffer<Form extends SnapshotForm, Output>(
  { reset }: ParsedFormState<SnapshotInputs[Form], Output>,
  key: SnapshotKey<Form>,
  isAccepted: boolean,
): SnapshotOffer {
  const { data: storedInput } = useStoredSnapshotQuery(key);
  const deleteSnapshot = useDeleteSnapshot();
  const [answer, setAnswer] = useState<'restore' | 'discard' | null>(
    isAccepted ? 'restore' : null,
  );

  useEffect(() => {
    if (storedInput && answer === 'restore') {
      // Keeping the defaults makes the restored form count as changed.
      reset(storedInput, { keepDefaultValues: true });
    }
  }, [storedInput, answer, reset]);

  return {
    isPending: Boolean(storedInput) && answer === null,
    restoreSnapshot: () => setAnswer('restore'),
    discardSnapshot: async () => {
      await deleteSnapshot(key);
      setAnswer('discard');
    },
  };
}
