import DiscardChangesDialog from '../../components/dialogs/DiscardChangesDialog';
import SnapshotOfferDialog from '../../components/dialogs/SnapshotOfferDialog';
import QueryGate from '../../components/states/QueryGate';
import {
  createBlankSetupInput,
  SETUP_PARSERS,
} from '../../domain/input/setupInput';
import type { Prompt } from '../../domain/prompt';
import { useRecoverableForm } from '../../hooks/forms/useRecoverableForm';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useDefaultUnit } from '../../hooks/useDefaultUnit';
import { usePromptsQuery } from '../../hooks/usePrompts';
import { useTrialMutations } from '../../hooks/useTrialMutations';
import type { ScreenProps } from '../../navigation/types';
import { useShowSavedTrial } from '../../navigation/useShowSavedTrial';
import { resetTrialList } from '../../stores/trialListStore';
import TrialForm from './TrialForm';

const TITLE = 'New trial';

interface NewTrialFormProps {
  prompt?: Prompt;
  restoresSnapshot?: boolean;
}

function NewTrialForm({ prompt, restoresSnapshot }: NewTrialFormProps) {
  const defaultUnit = useDefaultUnit();
  const { createTrial } = useTrialMutations();
  const showSavedTrial = useShowSavedTrial();
  const { form, leaveGuard, snapshotOffer, finishForm, discardAndLeave } =
    useRecoverableForm({
      parsers: SETUP_PARSERS,
      initialInput: createBlankSetupInput(defaultUnit, prompt),
      snapshotKey: { form: 'setup', trialId: null },
      restoresSnapshot,
    });

  const submitForm = useSubmit(form, async ({ promptId, ...setup }) => {
    const trialId = await finishForm(() => createTrial(setup, promptId));
    // An earlier filter or search could hide the new trial from the list.
    resetTrialList();
    showSavedTrial(trialId);
  });

  return (
    <>
      <TrialForm
        title={TITLE}
        form={form}
        status="draft"
        onSubmit={submitForm}
      />
      <SnapshotOfferDialog offer={snapshotOffer} />
      <DiscardChangesDialog
        leaveGuard={leaveGuard}
        onDiscard={discardAndLeave}
      />
    </>
  );
}

export default function NewTrialScreen({ route }: ScreenProps<'NewTrial'>) {
  const { promptId, restoresSnapshot } = route.params;
  const promptsQuery = usePromptsQuery();
  return (
    <QueryGate query={promptsQuery} title={TITLE}>
      {prompts => (
        <NewTrialForm
          prompt={prompts.find(prompt => prompt.id === promptId)}
          restoresSnapshot={restoresSnapshot}
        />
      )}
    </QueryGate>
  );
}
