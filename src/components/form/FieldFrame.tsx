import { use, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { FormScrollContext } from './formScrollContext';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  children?: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  const formScroll = use(FormScrollContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!error || !viewRef.current) return;
    AccessibilityInfo.announceForAccessibility(label ? `${label}: ${error}` : error);
    return formScroll?.registerInvalidField(viewRef.current);
  }, [error, formScroll, label]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.frame}>
      {label ? (
        <AppText aria-hidden variant="smallStrong" color="secondaryText">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="mutedText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs } });
