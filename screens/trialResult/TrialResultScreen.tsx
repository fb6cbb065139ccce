import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DiscardChangesDialog from '../../components/dialogs/DiscardChangesDialog';
import SnapshotOfferDialog from '../../components/dialogs/SnapshotOfferDialog';
import FormScreen from '../../components/forms/FormScreen';
import TrialGate from '../../components/states/TrialGate';
import {
  formatTemperatureAndDuration,
  joinParts,
} from '../../domain/formatting';
import {
  createResultInput,
  RESULT_PARSERS,
} from '../../domain/input/resultInput';
import { listUnscoredFields, type ScoreField } from '../../domain/scores';
import type { Trial } from '../../domain/trial';
import { useRecoverableForm } from '../../hooks/forms/useRecoverableForm';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useTrialMutations } from '../../hooks/useTrialMutations';
import type { ScreenProps } from '../../navigation/types';
import { useShowSavedTrial } from '../../navigation/useShowSavedTrial';
import ResultFields from './ResultFields';

function describeUnscoredFields(fields: ScoreField[]): string {
  const names = fields.map(field => field.label.toLowerCase());
  return `Score ${names.length > 2 ? 'all three' : names.join(' and ')} to finish`;
}

interface ResultFormProps {
  trial: Trial;
  restoresSnapshot?: boolean;
}

function ResultForm({ trial, restoresSnapshot }: ResultFormProps) {
  const isDraft = trial.status === 'draft';
  const { saveResult } = useTrialMutations();
  const showSavedTrial = useShowSavedTrial();
  const { form, leaveGuard, snapshotOffer, finishForm, discardAndLeave } =
    useRecoverableForm({
      parsers: RESULT_PARSERS,
      initialInput: createResultInput(trial),
      snapshotKey: { form: 'result', trialId: trial.id },
      restoresSnapshot,
    });
  const unscoredFields = useWatch({
    control: form.control,
    compute: listUnscoredFields,
  });

  const submitForm = useSubmit(form, async result => {
    await finishForm(() => saveResult(trial.id, result));
    showSavedTrial(trial.id);
  });

  return (
    <>
      <FormScreen
        title={isDraft ? 'Complete trial' : 'Edit result'}
        submitLabel={isDraft ? 'Complete' : 'Save'}
        isSubmitDisabled={unscoredFields.length > 0}
        onSubmit={submitForm}
        footer={
          unscoredFields.length > 0 && (
            <AppText
              variant="caption"
              color="foreground-muted"
              className="text-center"
            >
              {describeUnscoredFields(unscoredFields)}
            </AppText>
          )
        }
      >
        <View className="gap-1">
          <AppText role="heading" variant="metric">
            How did it turn out?
          </AppText>
          <AppText color="foreground-muted">
            {joinParts(trial.food, formatTemperatureAndDuration(trial))}
          </AppText>
        </View>
        <ResultFields control={form.control} />
      </FormScreen>
      <SnapshotOfferDialog offer={snapshotOffer} />
      <DiscardChangesDialog
        leaveGuard={leaveGuard}
        onDiscard={discardAndLeave}
      />
    </>
  );
}

export default function TrialResultScreen({
  route,
}: ScreenProps<'TrialResult'>) {
  const { trialId, restoresSnapshot } = route.params;
  return (
    <TrialGate trialId={trialId}>
      {({ trial }) => (
        <ResultForm trial={trial} restoresSnapshot={restoresSnapshot} />
      )}
    </TrialGate>
  );
}
