import type { FieldParsers } from '../../domain/input/parsing';
import type {
  SnapshotForm,
  SnapshotInputs,
  SnapshotKey,
} from '../../domain/snapshot';
import { useDeleteSnapshot } from '../useSnapshots';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useParsedForm, type ParsedFormState } from './useParsedForm';
import { useSnapshotOffer, type SnapshotOffer } from './useSnapshotOffer';
import { useSnapshotWriter } from './useSnapshotWriter';

interface RecoverableFormOptions<Form extends SnapshotForm, Output> {
  parsers: FieldParsers<SnapshotInputs[Form], Output>;
  initialInput: SnapshotInputs[Form];
  snapshotKey: SnapshotKey<Form>;
  /** Restores the stored snapshot without asking. */
  restoresSnapshot?: boolean;
  /** Asks before leaving even when the form is unchanged. */
  alwaysConfirmsLeave?: boolean;
}

interface RecoverableForm<Form extends SnapshotForm, Output> {
  form: ParsedFormState<SnapshotInputs[Form], Output>;
  leaveGuard: LeaveGuard;
  snapshotOffer: SnapshotOffer;
  /** Runs the write that ends the form. On success the form may be left. */
  finishForm: <Result>(write: () => Promise<Result>) => Promise<Result>;
  /** Deletes the snapshot and completes the intercepted attempt to leave. */
  discardAndLeave: () => Promise<void>;
}

/** A form whose input survives an accidental Back and the end of the process. */
export function useRecoverableForm<Form extends SnapshotForm, Output>({
  parsers,
  initialInput,
  snapshotKey,
  restoresSnapshot = false,
  alwaysConfirmsLeave = false,
}: RecoverableFormOptions<Form, Output>): RecoverableForm<Form, Output> {
  const form = useParsedForm(parsers, initialInput);
  const leaveGuard = useLeaveGuard(
    form.formState.isDirty || alwaysConfirmsLeave,
  );
  const snapshotWriter = useSnapshotWriter(form, snapshotKey);
  const snapshotOffer = useSnapshotOffer(form, snapshotKey, restoresSnapshot);
  const deleteSnapshot = useDeleteSnapshot();

  async function finishForm<Result>(
    write: () => Promise<Result>,
  ): Promise<Result> {
    const result = await snapshotWriter.runFinalWrite(write);
    leaveGuard.disableGuard();
    return result;
  }

  async function discardAndLeave(): Promise<void> {
    // Failing storage must not trap the cook in the form. A snapshot that
    // remains is offered again, where it can be discarded.
    await finishForm(() => deleteSnapshot(snapshotKey).catch(() => {}));
    leaveGuard.confirmLeave();
  }

  return { form, leaveGuard, snapshotOffer, finishForm, discardAndLeave };
}
