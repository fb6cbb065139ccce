import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import AppText from '../../components/AppText';
import TextBox, { type TextBoxProps } from '../../components/TextBox';

interface NumberBoxProps extends TextBoxProps {
  suffix?: string;
}

export default function NumberBox({ suffix, ...textBoxProps }: NumberBoxProps) {
  return (
    <TextBox
      isNumeric
      inputMode="numeric"
      selectTextOnFocus
      // On iOS a return key type adds a system toolbar on top of SubmitRow.
      returnKeyType={Platform.select({ android: 'next' })}
      submitBehavior="submit"
      onSubmitEditing={() => KeyboardController.setFocusTo('next')}
      className="flex-1"
      trailing={
        suffix !== undefined && (
          <AppText
            aria-hidden
            color="foreground-muted"
            maxFontSizeMultiplier={1.5}
          >
            {suffix}
          </AppText>
        )
      }
      {...textBoxProps}
    />
  );
}
