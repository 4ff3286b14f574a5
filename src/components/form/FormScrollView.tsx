import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import type { FormControl } from './fieldProps';
import { FormScrollContext } from './formScrollContext';
import { layoutStyles } from '../layout/layoutStyles';

const ERROR_CLEARANCE = 56;
const SUGGESTION_CLEARANCE = 190;
/** Lets a collapsed section open and lay out its invalid field before that field is measured. */
const LAYOUT_DELAY_MS = 100;

function measureOffset(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

interface FormScrollViewProps<Values extends FieldValues> {
  control: FormControl<Values>;
  children: ReactNode;
}

/** Keeps the focused field above the keyboard, and scrolls to the first error after a submit. */
export function FormScrollView<Values extends FieldValues>({
  control,
  children,
}: FormScrollViewProps<Values>): ReactNode {
  const { submitCount } = useFormState({ control });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const invalidFieldsRef = useRef(new Set<View>());
  const [hasSuggestions, setHasSuggestions] = useState(false);

  function registerInvalidField(view: View): () => void {
    invalidFieldsRef.current.add(view);
    return () => invalidFieldsRef.current.delete(view);
  }

  useEffect(() => {
    if (submitCount === 0) return;
    const timer = setTimeout(async () => {
      const content = contentRef.current;
      const invalidFields = [...invalidFieldsRef.current];
      if (!content || invalidFields.length === 0) return;
      const offsets = await Promise.all(invalidFields.map((view) => measureOffset(view, content)));
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - ERROR_CLEARANCE) });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [submitCount]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={hasSuggestions ? SUGGESTION_CLEARANCE : ERROR_CLEARANCE}
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      keyboardShouldPersistTaps="handled"
      style={layoutStyles.fill}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FormScrollContext value={{ registerInvalidField, setHasSuggestions }}>
          {children}
        </FormScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xxxl },
});
