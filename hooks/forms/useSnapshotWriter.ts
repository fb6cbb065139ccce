import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRepositories } from '../../contexts/RepositoriesContext';
import type {
  SnapshotForm,
  SnapshotInputs,
  SnapshotKey,
} from '../../domain/snapshot';
import {
  createSnapshotWriter,
  type SnapshotWriter,
} from '../../services/snapshotWriter';
import { useDeleteSnapshot } from '../useSnapshots';
import type { ParsedFormState } from './useParsedForm';

/** Writes a snapshot after each change, on backgrounding and on unmount. */
export function useSnapshotWriter<Form extends SnapshotForm, Output>(
  { getValues, subscribe }: ParsedFormState<SnapshotInputs[Form], Output>,
  key: SnapshotKey<Form>,
): SnapshotWriter {
  const { saveSnapshot } = useRepositories().snapshots;
  const deleteSnapshot = useDeleteSnapshot();
  const [writer] = useState(() =>
    createSnapshotWriter({ saveSnapshot, deleteSnapshot }, key, () =>
      getValues(),
    ),
  );

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: writer.scheduleWrite,
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      writer.flushWrite,
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      writer.flushWrite();
    };
  }, [subscribe, writer]);

  return writer;
}
