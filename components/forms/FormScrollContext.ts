import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing FormScreen so that `view` is at its top. */
export const FormScrollContext = createContext<((view: View) => void) | null>(
  null,
);
FormScrollContext.displayName = 'FormScrollContext';
