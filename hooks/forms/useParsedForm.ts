import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { parseForm, type FieldParsers } from '../../domain/input/parsing';

export type ParsedFormState<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
>;

function createResolver<Input extends FieldValues, Output>(
  parsers: FieldParsers<Input, Output>,
): Resolver<Input, unknown, Output> {
  return input => {
    const { output, errors } = parseForm(parsers, input);
    const fieldErrors = Object.entries(errors).map(([name, message]) => [
      name,
      { type: 'validate', message },
    ]);
    return fieldErrors.length === 0
      ? { values: output as Output, errors: {} }
      : {
          values: {},
          errors: Object.fromEntries(fieldErrors) as FieldErrors<Input>,
        };
  };
}

/** A form that `parsers` validate, and whose submit handler gets their output. */
export function useParsedForm<Input extends FieldValues, Output>(
  parsers: FieldParsers<Input, Output>,
  initialInput: Input,
): ParsedFormState<Input, Output> {
  return useForm({
    defaultValues: initialInput as DefaultValues<Input>,
    resolver: createResolver(parsers),
  });
}
