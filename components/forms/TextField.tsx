import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { LIMITS, type TextKey } from '../../domain/limits';
import TextBox, { type TextBoxProps } from '../TextBox';
import CharacterCounter from './CharacterCounter';
import FieldFrame from './FieldFrame';

const LAYOUTS = {
  singleLine: {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  },
  growing: { multiline: true, scrollEnabled: false },
  paragraph: { multiline: true, scrollEnabled: false, isTall: true },
} satisfies Record<string, Partial<TextBoxProps>>;

interface TextFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input> & TextKey;
  label: string;
  placeholder: string;
  isOptional?: boolean;
  layout?: keyof typeof LAYOUTS;
  /** Shown after the label. */
  accessory?: ReactNode;
  /** Rendered under the input, with the current text and its setter. */
  renderFooter?: (text: string, setText: (text: string) => void) => ReactNode;
}

/** Has no `maxLength`, which would cut pasted text without telling the cook. */
export default function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  placeholder,
  isOptional,
  layout = 'singleLine',
  accessory,
  renderFooter,
}: TextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      isOptional={isOptional}
      accessory={
        <>
          {accessory}
          <CharacterCounter
            text={field.value}
            maxLength={LIMITS.textLength[name]}
          />
        </>
      }
      errorMessage={errorMessage}
    >
      <TextBox
        label={label}
        placeholder={placeholder}
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={errorMessage}
        {...LAYOUTS[layout]}
      />
      {renderFooter?.(field.value, field.onChange)}
    </FieldFrame>
  );
}
