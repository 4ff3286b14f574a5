import { createContext } from 'react';
import type { View } from 'react-native';

interface FormScroll {
  /** Registers a field that shows an error, and returns the function that unregisters it. */
  registerInvalidField: (view: View) => () => void;
  /** While true, the focused field stays far enough above the keyboard to show its suggestions. */
  setHasSuggestions: (hasSuggestions: boolean) => void;
}

/** Null in a form that does not scroll in a `FormScrollView`, such as a bottom sheet's. */
export const FormScrollContext = createContext<FormScroll | null>(null);
