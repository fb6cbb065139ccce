import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import FormScreen from '../../components/forms/FormScreen';
import AdjustmentBanner from '../../components/trials/AdjustmentBanner';
import type { SetupInput, SetupOutput } from '../../domain/input/setupInput';
import type { TrialSetup, TrialStatus } from '../../domain/trial';
import type { ParsedFormState } from '../../hooks/forms/useParsedForm';
import ChangeSummary from './ChangeSummary';
import GuidanceNote from './GuidanceNote';
import SetupFields from './SetupFields';

/** Below this height, measured at the current text size, fields need the space. */
const MIN_HEIGHT_FOR_PINNED_GUIDANCE = 640;

interface TrialFormProps {
  title: string;
  form: ParsedFormState<SetupInput, SetupOutput>;
  status: TrialStatus;
  parent?: TrialSetup | null;
  inheritedAdjustment?: string;
  onSubmit: () => void;
}

export default function TrialForm({
  title,
  form,
  status,
  parent = null,
  inheritedAdjustment = '',
  onSubmit,
}: TrialFormProps) {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { height, fontScale } = useWindowDimensions();
  const isGuidancePinned =
    !parent &&
    !isKeyboardVisible &&
    height / fontScale >= MIN_HEIGHT_FOR_PINNED_GUIDANCE;

  return (
    <FormScreen
      title={title}
      submitLabel={status === 'draft' ? 'Save as draft' : 'Save'}
      onSubmit={onSubmit}
      footer={
        <>
          {parent && <ChangeSummary control={form.control} parent={parent} />}
          {isGuidancePinned && <GuidanceNote />}
        </>
      }
    >
      {inheritedAdjustment !== '' && (
        <AdjustmentBanner
          title="Your next adjustment"
          text={inheritedAdjustment}
        />
      )}
      <SetupFields
        control={form.control}
        parent={parent}
        hasInitialSourceNote={Boolean(form.formState.defaultValues?.sourceNote)}
      />
      {!isGuidancePinned && <GuidanceNote />}
    </FormScreen>
  );
}
