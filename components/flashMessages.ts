import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

/** For a failed write from a form, whose input stays on screen. */
export const SAVE_FAILED_MESSAGE = "Couldn't save — your entry is still here";
/** For any other failed write. */
export const WRITE_FAILED_MESSAGE = 'That didn’t work — nothing was changed';

export function showFlashMessage(message: string): void {
  showMessage({ message });
  // The library's view is not announced to screen readers.
  AccessibilityInfo.announceForAccessibility(message);
}
