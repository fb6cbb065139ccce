import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionBar from '../ActionBar';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import { FormScrollContext } from './FormScrollContext';
import SubmitRow, { type SubmitRowProps } from './SubmitRow';

/** Keeps the message or the suggestions under the focused input visible. */
const FOCUSED_INPUT_MARGIN = 56;
const SCROLL_TARGET_MARGIN = 8;

interface FormScreenProps extends SubmitRowProps {
  title: string;
  /** Pinned above the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps the focused input and the submit button above the keyboard. */
export default function FormScreen({
  title,
  footer,
  children,
  ...submitProps
}: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  const scrollToView = useCallback((view: View) => {
    view.measureLayout(contentRef.current!, (_left, top) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(top - SCROLL_TARGET_MARGIN, 0),
      }),
    );
  }, []);

  return (
    <Screen>
      <ScreenHeader title={title} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight - insets.bottom + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          className="gap-4 px-5 pb-6 pt-1"
        >
          <FormScrollContext value={scrollToView}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>
          {footer}
          <SubmitRow {...submitProps} />
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}
