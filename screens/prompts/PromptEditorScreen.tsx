import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardChangesDialog from '../../components/dialogs/DiscardChangesDialog';
import FormScreen from '../../components/forms/FormScreen';
import QueryGate from '../../components/states/QueryGate';
import { PROMPT_PARSERS } from '../../domain/input/promptInput';
import type { Prompt } from '../../domain/prompt';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useParsedForm } from '../../hooks/forms/useParsedForm';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { usePromptMutations, usePromptsQuery } from '../../hooks/usePrompts';
import { useScreenAction } from '../../hooks/useScreenAction';
import type { ScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import PromptFields from './PromptFields';

const TITLE = 'Edit prompt';

function PromptForm({ prompt }: { prompt: Prompt }) {
  const navigation = useRootNavigation();
  const { updatePrompt, restorePrompt } = usePromptMutations();
  const form = useParsedForm(PROMPT_PARSERS, {
    title: prompt.title,
    hint: prompt.hint,
  });
  const { isDirty } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);

  const submitForm = useSubmit(form, async text => {
    await updatePrompt(prompt.id, text);
    leaveGuard.disableGuard();
    navigation.goBack();
  });

  const restoreOriginal = useScreenAction(async () => {
    await restorePrompt(prompt.id);
    form.reset({ title: prompt.defaultTitle, hint: prompt.defaultHint });
  });

  return (
    <>
      <FormScreen title={TITLE} submitLabel="Save" onSubmit={submitForm}>
        <AppText color="foreground-muted">
          When you start a trial, the title becomes its food and the hint
          becomes its source note.
        </AppText>
        <PromptFields control={form.control} />
        <Card className="gap-0.5 p-4">
          <AppText variant="overline" color="foreground-muted" className="mb-1">
            Original
          </AppText>
          <AppText variant="bodyStrong">{prompt.defaultTitle}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {prompt.defaultHint}
          </AppText>
          <Button
            label="Restore original"
            icon={RotateCcw}
            variant="secondary"
            isDisabled={!prompt.isEdited && !isDirty}
            onPress={restoreOriginal}
            className="mt-3"
          />
        </Card>
      </FormScreen>
      <DiscardChangesDialog
        leaveGuard={leaveGuard}
        onDiscard={leaveGuard.confirmLeave}
      />
    </>
  );
}

export default function PromptEditorScreen({
  route,
}: ScreenProps<'PromptEditor'>) {
  const query = usePromptsQuery();
  return (
    <QueryGate query={query} title={TITLE}>
      {prompts => (
        <PromptForm
          prompt={prompts.find(({ id }) => id === route.params.promptId)!}
        />
      )}
    </QueryGate>
  );
}
