import type { ResultInput } from './input/resultInput';
import type { SetupInput } from './input/setupInput';

/** The unparsed values of each form that can be recovered. */
export interface SnapshotInputs {
  setup: SetupInput;
  result: ResultInput;
}

export type SnapshotForm = keyof SnapshotInputs;

export interface SnapshotKey<Form extends SnapshotForm = SnapshotForm> {
  form: Form;
  /** Null for the setup form of a trial that has not been saved yet. */
  trialId: string | null;
}

/** What the list's recovery banner needs to name and reopen a form. */
export interface SnapshotSummary extends SnapshotKey {
  food: string;
  promptId: string | null;
  updatedAt: string;
}
