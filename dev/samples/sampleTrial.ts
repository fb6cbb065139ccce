import type { TrialResult, TrialSetup } from '../../domain/trial';

export interface SampleTrial {
  /** Names the trial for `cloneOf`. */
  key?: string;
  cloneOf?: string;
  /** Overrides the parent's setup, or the base setup for an original. */
  setup: Partial<TrialSetup>;
  daysAgo: number;
  result?: Partial<TrialResult> &
    Pick<TrialResult, 'browning' | 'crispness' | 'centerTexture'>;
  isPreferred?: boolean;
  /** Deleted after all trials are inserted, which marks its clones. */
  isDeleted?: boolean;
}
