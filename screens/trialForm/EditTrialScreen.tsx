import DiscardChangesDialog from '../../components/dialogs/DiscardChangesDialog';
import ReplacePreferredDialog from '../../components/dialogs/ReplacePreferredDialog';
import SnapshotOfferDialog from '../../components/dialogs/SnapshotOfferDialog';
import { SAVE_FAILED_MESSAGE } from '../../components/flashMessages';
import TrialGate from '../../components/states/TrialGate';
import { createSetupInput, SETUP_PARSERS } from '../../domain/input/setupInput';
import { getInheritedAdjustment } from '../../domain/lineage';
import type { Trial, TrialSetup } from '../../domain/trial';
import { useRecoverableForm } from '../../hooks/forms/useRecoverableForm';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useDialog } from '../../hooks/useDialog';
import { useFindPreferredConflict } from '../../hooks/useFindPreferredConflict';
import { useTrialMutations } from '../../hooks/useTrialMutations';
import type { ScreenProps } from '../../navigation/types';
import { useShowSavedTrial } from '../../navigation/useShowSavedTrial';
import type {
  PreferredConflictResolution,
  TrialDetail,
} from '../../services/trialRepository';
import { resetTrialList } from '../../stores/trialListStore';
import KeepCloneDialog from './KeepCloneDialog';
import TrialForm from './TrialForm';

interface EditTrialFormProps {
  title: string;
  detail: TrialDetail;
  isNewClone?: boolean;
  restoresSnapshot?: boolean;
}

function EditTrialForm({
  title,
  detail: { trial, parent },
  isNewClone,
  restoresSnapshot,
}: EditTrialFormProps) {
  const { updateSetup, deleteTrial } = useTrialMutations();
  const findPreferredConflict = useFindPreferredConflict();
  const showSavedTrial = useShowSavedTrial();
  const replaceDialog = useDialog<{ setup: TrialSetup; currentTrial: Trial }>();
  const { form, leaveGuard, snapshotOffer, finishForm, discardAndLeave } =
    useRecoverableForm({
      parsers: SETUP_PARSERS,
      initialInput: createSetupInput(trial),
      snapshotKey: { form: 'setup', trialId: trial.id },
      restoresSnapshot,
      alwaysConfirmsLeave: isNewClone,
    });

  async function saveSetup(
    setup: TrialSetup,
    resolution?: PreferredConflictResolution,
  ): Promise<void> {
    await finishForm(() => updateSetup(trial.id, setup, resolution));
    replaceDialog.close();
    if (isNewClone) {
      // An earlier filter or search could hide the new draft from the list.
      resetTrialList();
    }
    showSavedTrial(trial.id);
  }

  async function deleteClone(): Promise<void> {
    await finishForm(() => deleteTrial(trial.id));
    leaveGuard.confirmLeave();
  }

  const submitForm = useSubmit(form, async setup => {
    const currentTrial =
      trial.isPreferred && (await findPreferredConflict(trial.id, setup.food));
    if (currentTrial) {
      replaceDialog.open({ setup, currentTrial });
    } else {
      await saveSetup(setup);
    }
  });

  const conflict = replaceDialog.data;
  return (
    <>
      <TrialForm
        title={title}
        form={form}
        status={trial.status}
        parent={parent}
        inheritedAdjustment={getInheritedAdjustment(trial, parent)}
        onSubmit={submitForm}
      />
      <SnapshotOfferDialog offer={snapshotOffer} />
      {isNewClone ? (
        <KeepCloneDialog
          leaveGuard={leaveGuard}
          hasChanges={form.formState.isDirty}
          onKeep={discardAndLeave}
          onDelete={deleteClone}
        />
      ) : (
        <DiscardChangesDialog
          leaveGuard={leaveGuard}
          onDiscard={discardAndLeave}
        />
      )}
      {conflict && (
        <ReplacePreferredDialog
          isVisible={replaceDialog.isVisible}
          currentTrial={conflict.currentTrial}
          declineAction={{
            label: 'Keep current',
            onPress: () => saveSetup(conflict.setup, 'keepCurrent'),
          }}
          onReplace={() => saveSetup(conflict.setup, 'replace')}
          onDismiss={replaceDialog.close}
          failureMessage={SAVE_FAILED_MESSAGE}
        />
      )}
    </>
  );
}

export default function EditTrialScreen({ route }: ScreenProps<'EditTrial'>) {
  const { trialId, ...options } = route.params;
  const title = options.isNewClone ? 'Next trial' : 'Edit trial';
  return (
    <TrialGate trialId={trialId} title={title}>
      {detail => <EditTrialForm title={title} detail={detail} {...options} />}
    </TrialGate>
  );
}
