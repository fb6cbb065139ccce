import type { FieldErrors, FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { SAVE_FAILED_MESSAGE } from '../../components/flashMessages';
import { useScreenAction } from '../useScreenAction';
import type { ParsedFormState } from './useParsedForm';

function announceErrors(errors: FieldErrors): void {
  const messages = Object.values(errors).map(error => error?.message);
  AccessibilityInfo.announceForAccessibility(messages.join(' '));
}

/** Returns the handler of a form's Save button. `save` runs for valid input. */
export function useSubmit<Input extends FieldValues, Output>(
  form: ParsedFormState<Input, Output>,
  save: (output: Output) => Promise<void>,
): () => Promise<void> {
  return useScreenAction(
    form.handleSubmit(save, announceErrors),
    SAVE_FAILED_MESSAGE,
  );
}
