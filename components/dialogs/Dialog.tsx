import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Overlay, { type OverlayProps } from './Overlay';

/** A centered card that stays above the keyboard and scrolls when too tall. */
export default function Dialog({ children, ...overlayProps }: OverlayProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerClassName="grow items-center justify-center p-5"
        >
          <View className="w-full max-w-dialog gap-3 rounded-dialog border border-border bg-surface p-6">
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
