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
import type { ParsedFormState } from './useParsedForm';

/** Writes a snapshot after each change, on backgrounding and on unmount. */
export function useSnapshotWriter<Form extends SnapshotForm, Output>(
  { getValues, subscribe }: ParsedFormState<SnapshotInputs[Form], Output>,
  key: SnapshotKey<Form>,
): SnapshotWriter {
  const { snapshots } = useRepositories();
  const [writer] = useState(() =>
    createSnapshotWriter(snapshots, key, () => getValues()),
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
