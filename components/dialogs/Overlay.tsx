import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface OverlayProps {
  isVisible: boolean;
  /** Called for Android Back and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** Mounted only while visible, so their state starts fresh each time. */
  children: ReactNode;
}

/** The dimmed modal layer under dialogs and sheets. */
export default function Overlay({
  isVisible,
  onDismiss,
  children,
}: OverlayProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        className="flex-1 bg-scrim"
      >
        {children}
      </View>
    </Modal>
  );
}
