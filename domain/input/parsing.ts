import { LIMITS, type TextKey } from '../limits';
import { countCharacters, sanitizeText } from '../text';

export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

/** `message` is shown to the cook under the field. */
export function rejectInput(message: string): ParseResult<never> {
  return { isValid: false, message };
}

/** One parser per form field. Each returns its part of the form's output. */
export type FieldParsers<Input, Output> = {
  [Name in keyof Input]: (value: Input[Name]) => ParseResult<Partial<Output>>;
};

interface ParsedForm<Input, Output> {
  /** The output of the valid fields; complete when `errors` is empty. */
  output: Partial<Output>;
  errors: Partial<Record<keyof Input, string>>;
}

export function parseForm<Input, Output>(
  parsers: FieldParsers<Input, Output>,
  input: Input,
): ParsedForm<Input, Output> {
  const parsedForm: ParsedForm<Input, Output> = { output: {}, errors: {} };
  for (const name of Object.keys(parsers) as (keyof Input)[]) {
    const result = parsers[name](input[name]);
    if (result.isValid) {
      Object.assign(parsedForm.output, result.value);
    } else {
      parsedForm.errors[name] = result.message;
    }
  }
  return parsedForm;
}

/** The field is optional unless `requiredMessage` is given. */
export function createTextParser<Key extends TextKey>(
  key: Key,
  requiredMessage?: string,
): (text: string) => ParseResult<Record<Key, string>> {
  const maxLength = LIMITS.textLength[key];
  return text => {
    const length = countCharacters(text);
    if (length === 0 && requiredMessage) {
      return rejectInput(requiredMessage);
    }
    if (length > maxLength) {
      return rejectInput(`Shorten this to ${maxLength} characters or fewer.`);
    }
    return acceptValue({ [key]: sanitizeText(text) } as Record<Key, string>);
  };
}
