import type { Control } from 'react-hook-form';
import type { SetupInput, SetupOutput } from '../../domain/input/setupInput';
import type { TrialSetup } from '../../domain/trial';

export interface SetupFieldProps {
  control: Control<SetupInput, unknown, SetupOutput>;
  /** The setup that changes are shown against. */
  parent: TrialSetup | null;
}
