import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface RecoveryParams {
  /** Restores the form's snapshot without asking. */
  restoresSnapshot?: boolean;
}

/** Routes carry IDs, never records, so that no screen shows a stale copy. */
export type RootStackParamList = {
  TrialList: undefined;
  TrialDetail: { trialId: string };
  NewTrial: { promptId?: string } & RecoveryParams;
  EditTrial: { trialId: string; isNewClone?: boolean } & RecoveryParams;
  TrialResult: { trialId: string } & RecoveryParams;
  ComparePicker: { trialId: string };
  Compare: { trialIdA: string; trialIdB: string };
  Lineage: { trialId: string };
  Prompts: undefined;
  PromptEditor: { promptId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
