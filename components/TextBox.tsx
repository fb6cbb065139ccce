import clsx from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { typeScale } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

export interface TextBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  errorMessage?: string;
  isNumeric?: boolean;
  /** Reserves room for several lines. */
  isTall?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input that every text field is built on. */
export default function TextBox({
  label,
  errorMessage,
  isNumeric = false,
  isTall = false,
  leading,
  trailing,
  className,
  ...inputProps
}: TextBoxProps) {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      className={clsx(
        'min-h-12 flex-row items-center gap-2 rounded-input border border-border bg-surface px-3.5',

        className,
      )}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={errorMessage}
        placeholderTextColor={palette['foreground-muted']}
        maxFontSizeMultiplier={
          typeScale[isNumeric ? 'numeric' : 'input'].maxScale
        }
        autoComplete="off"
        disableFullscreenUI
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={clsx(
          'min-w-0 flex-1 px-0 text-foreground',
          isNumeric
            ? 'py-2.5 font-serif text-numeric'
            : 'py-3 font-sans text-input',
          isTall && 'min-h-24',
        )}
        {...inputProps}
      />
      {trailing}
      {(isFocused || errorMessage !== undefined) && (
        <View
          className={clsx(
            'pointer-events-none absolute -inset-px rounded-input border-2',
            errorMessage ? 'border-danger' : 'border-primary',
          )}
        />
      )}
    </Pressable>
  );
}
