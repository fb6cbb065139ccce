import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useDialog } from '../useDialog';

export interface LeaveGuard {
  /** True while an attempt to leave waits for the cook's answer. */
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Lets all later navigation through. Call after a successful save. */
  disableGuard: () => void;
}

/** Intercepts the header button, the iOS swipe and Android Back alike. */
export function useLeaveGuard(shouldConfirm: boolean): LeaveGuard {
  const navigation = useNavigation();
  const dialog = useDialog<NavigationAction>();
  const isDisabledRef = useRef(false);

  usePreventRemove(shouldConfirm, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      dialog.open(data.action);
    }
  });

  return {
    isConfirming: dialog.isVisible,
    confirmLeave: () => {
      dialog.close();
      navigation.dispatch(dialog.data!);
    },
    cancelLeave: dialog.close,
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
