import { Pressable } from 'react-native';
import AppText from './AppText';

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

/** A link-style button. The negative margin keeps its 44-point height out of the layout. */
export default function TextButton({ label, onPress }: TextButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-2 min-h-11 min-w-11 max-w-full justify-center active:opacity-50"
    >
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Pressable>
  );
}
